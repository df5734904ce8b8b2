import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

function getInitials(name: string): string {
  const firstCharacters = name.split(/\s+/).map(word => word.charAt(0));
  const letters = firstCharacters.filter(
    character => character.toLowerCase() !== character.toUpperCase(),
  );
  return letters.slice(0, 2).join('').toUpperCase();
}

/** Shows a person icon when `name` has no initials. */
export function InitialsAvatar({
  name = '',
  size = 40,
}: {
  name: string | undefined;
  size?: number;
}) {
  const styles = useStyles();
  const initials = getInitials(name);
  if (!initials) {
    return <IconBadge name="person" size={size} />;
  }
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant={size > 48 ? 'heading' : 'bodyStrong'}
        color="primary"
        allowFontScaling={false}
      >
        {initials}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: theme.tint.primary,
  },
}));
