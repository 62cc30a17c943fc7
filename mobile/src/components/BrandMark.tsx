import { Image } from 'react-native';

import markImage from '../../assets/mark.png';

export function BrandMark({ size }: { size: number }) {
  return <Image aria-hidden source={markImage} style={{ width: size, height: size }} />;
}
