import type { StyleProp, ViewStyle } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LocalClient } from '../../store/clients/localClient';
import { getErrorMessage } from '../../store/http/getErrorMessage';
import { Banner } from '../Banner';

type ClientErrorBannerProps = { client: LocalClient; style?: StyleProp<ViewStyle> };

/** Gives the reason why the server rejected a new client, and leads to its form. */
export function ClientErrorBanner({ client, style }: ClientErrorBannerProps) {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="error"
      message={getErrorMessage(client.sendError)}
      action={{ label: 'Fix', onPress: () => navigation.navigate('ClientForm', { client }) }}
      style={style}
    />
  );
}
