import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { colors } from '@/constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

const DEBOUNCE_MS = 250;

interface SearchBarProps {
  placeholder: string;
  /** Called after a pause in typing, with undefined for an empty search. */
  onSearch: (search: string | undefined) => void;
}

export function SearchBar({ placeholder, onSearch }: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const reportSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(nextText: string): void {
    setText(nextText);
    reportSearch(nextText.trim() || undefined);
  }

  return (
    <View style={[inputStyles.frame, inputStyles.row, styles.frame]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        value={text}
        onChangeText={changeText}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[inputStyles.text, styles.input]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 0 },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});
