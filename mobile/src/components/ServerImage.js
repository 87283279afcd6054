import { Image } from 'expo-image';
import { useDownloadQuery } from '@/context/file-api';

/** A picture that needs the user's token. It stays out of expo-image's disk cache, which would outlast a sign-out. */
export default function ServerImage({ path, alt, ...props }) {
  const { data } = useDownloadQuery({ path }, { refetchOnMountOrArgChange: false });
  return <Image source={data?.uri} alt={alt} accessibilityLabel={alt} cachePolicy="memory" {...props} />;
}
