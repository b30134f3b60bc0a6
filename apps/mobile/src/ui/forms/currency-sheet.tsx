import { CURRENCIES, type CurrencyCode } from '@all-one/domain/money';
import { foldCaseAndAccents } from '@all-one/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../controls';
import { RadioRow } from '../lists';
import { Sheet } from '../overlays';
import { spacing } from '../theme';
import { TextInput } from './text-field';

interface CurrencySheetProps {
  value: CurrencyCode;
  onChange: (currency: CurrencyCode) => void;
  onClose: () => void;
}

export function CurrencySheet({ value, onChange, onClose }: CurrencySheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = CURRENCIES.filter(({ code, name }) =>
    foldCaseAndAccents(`${code} ${name}`).includes(foldCaseAndAccents(searchText.trim())),
  );
  const selectedFirst = [
    ...matches.filter(({ code }) => code === value),
    ...matches.filter(({ code }) => code !== value),
  ];

  function selectCurrency(currency: CurrencyCode): void {
    onClose();
    onChange(currency);
  }

  return (
    <Sheet title="Currency" onClose={onClose} hasOwnScrolling>
      <View style={{ paddingHorizontal: spacing.lg, paddingBottom: spacing.sm }}>
        <TextInput
          label="Search currencies"
          isLabelHidden
          icon="magnify"
          placeholder="Search by name or code"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <FlashList
        data={selectedFirst}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: { code, name } }) => (
          <RadioRow
            title={name}
            value={code}
            isSelected={code === value}
            onPress={() => selectCurrency(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No currency found"
            message="Try its three-letter code, such as EUR."
          />
        }
      />
    </Sheet>
  );
}
