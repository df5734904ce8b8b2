import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { RADIUS } from '../../constants/theme';

interface CallHeadlineProps {
  icon: IconName;
  caption: string;
  party: string;
  city: string | undefined;
}

/** The icon and the texts of a call, for a row on the hero colour. */
export function CallHeadline({ icon, caption, party, city }: CallHeadlineProps) {
  return (
    <>
      <View style={styles.icon}>
        <Icon name={icon} color="onHero" size={28} />
      </View>
      <View style={styles.texts}>
        <AppText variant="detail" color="onHero" numberOfLines={2}>
          {caption}
        </AppText>
        <AppText variant="heading" color="onHero" numberOfLines={2}>
          {party}
        </AppText>
        {city ? (
          <AppText variant="detail" color="onHero" numberOfLines={1}>
            {city}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
  },
  texts: { flex: 1 },
});
