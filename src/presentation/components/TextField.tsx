import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { RADIUS, SPACING, TEXT_VARIANTS } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

/** Props for addresses, user names and codes, which the keyboard must leave as typed. */
export const VERBATIM_INPUT = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

export const PERSON_NAME_INPUT = {
  icon: 'person',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  ref?: Ref<TextInput>;
  label: string;
  /** A compact field shows its label only to screen readers. */
  isCompact?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Masks the text, and adds the button that reveals it. */
  isSecret?: boolean;
  control?: ReactNode;
}

export function TextField({
  label,
  isCompact,
  icon,
  hint,
  error,
  isSecret,
  control,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      {!isCompact && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isCompact && styles.compactBox,
          isFocused && styles.focusedBox,
          error ? styles.invalidBox : null,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          {...(isSecret && VERBATIM_INPUT)}
          {...inputProps}
          aria-label={label}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={theme.secondaryText}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            color="secondaryText"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {control}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="detail" color="secondaryText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="error" color="error" size={18} />
      <AppText variant="detail" color="error" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  field: { gap: 6 },
  box: {
    minHeight: 52,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADIUS.md,
    backgroundColor: theme.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  compactBox: { minHeight: 46 },
  focusedBox: { borderColor: theme.primary },
  invalidBox: { borderColor: theme.error },
  // The border of the box shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.gap,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flex: 1 },
}));
