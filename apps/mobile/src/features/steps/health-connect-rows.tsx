import { useState, type ReactNode } from 'react';
import { useLocalSetting } from '../../services';
import { Icon, LinkRow, RowGroup, SwitchRow } from '../../ui';
import { IS_HEALTH_CONNECT_ENABLED, type HealthConnectReader } from './health-connect-reader';
import { HealthPrivacyScreen } from './health-privacy-screen';

export function HealthConnectSwitch({ reader }: { reader: HealthConnectReader }): ReactNode {
  const isEnabled = useLocalSetting(IS_HEALTH_CONNECT_ENABLED);
  return (
    <RowGroup>
      <SwitchRow
        leading={<Icon name="sync" size={20} color="textSecondary" />}
        title="Sync Health Connect"
        isOn={isEnabled}
        onChange={(isOn) => reader.setEnabled(isOn)}
      />
    </RowGroup>
  );
}

export function HealthPrivacyRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <LinkRow
          leading={<Icon name="shield-lock-outline" size={20} color="textSecondary" />}
          title="How your steps are used"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <HealthPrivacyScreen onClose={() => setIsOpen(false)} />}
    </>
  );
}
