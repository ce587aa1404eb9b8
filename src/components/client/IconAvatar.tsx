import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/colors';
import { Avatar } from '../Avatar';
import { Icon, type IconName } from '../Icon';

type IconAvatarProps = { icon: IconName; size?: 'medium' | 'large'; tone?: Tone };

/** An avatar with an icon in place of initials. */
export function IconAvatar({ icon, size = 'medium', tone = 'neutral' }: IconAvatarProps) {
  return (
    <View>
      <Avatar name="" size={size} tone={tone} />
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon name={icon} size={size} color={TONE_COLORS[tone].content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ icon: { alignItems: 'center', justifyContent: 'center' } });
