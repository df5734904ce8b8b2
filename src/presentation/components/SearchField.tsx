import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, VERBATIM_INPUT } from './TextField';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps {
  query: string;
  placeholder: string;
  autoFocus?: boolean;
  onChange: (query: string) => void;
}

export function SearchField({ query, placeholder, autoFocus, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...VERBATIM_INPUT}
      isCompact
      role="searchbox"
      icon="search"
      label={placeholder}
      placeholder={placeholder}
      autoFocus={autoFocus}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      value={query}
      onChangeText={onChange}
      control={
        query ? (
          <IconButton
            icon="cancel"
            label={t('common.clearSearch')}
            color="secondaryText"
            onPress={() => onChange('')}
          />
        ) : null
      }
    />
  );
}
