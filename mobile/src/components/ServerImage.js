import { Image } from 'expo-image';
import { useFileQuery } from '@/context/account-api';

/** A picture that needs the user's token. It is kept in memory only, so none outlasts a sign-out. */
export default function ServerImage({ path, alt, ...props }) {
  const { data } = useFileQuery(path, { refetchOnMountOrArgChange: false });
  return <Image source={data?.uri} alt={alt} accessibilityLabel={alt} cachePolicy="memory" {...props} />;
}
