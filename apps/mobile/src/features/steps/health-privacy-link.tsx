import { useEffect, useState, type ReactNode } from 'react';
import { LINK_PREFIX } from '../../navigation/deep-links';
import { useServices } from '../../services';
import { HealthPrivacyScreen } from './health-privacy-screen';

/** plugins/with-health-privacy-link.js converts Health Connect's intents to this URL. */
export const HEALTH_PRIVACY_URL = `${LINK_PREFIX}health-privacy`;

export function HealthPrivacyLinkHandler(): ReactNode {
  const { links, reportError } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url === HEALTH_PRIVACY_URL) setIsOpen(true);
    }

    links.getInitialUrl().then(handleUrl, reportError);
    return links.subscribe(handleUrl);
  }, [links, reportError]);

  return isOpen && <HealthPrivacyScreen onClose={() => setIsOpen(false)} />;
}
