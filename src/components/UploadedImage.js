import { useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../services/context';

/** An image from our server. Without `path`, or if it fails to load, `children` are shown. */
export function UploadedImage({ path, width, height = width, children }) {
  const { apiUrl } = useServices();
  const [failedPath, setFailedPath] = useState(null);
  if (!path || path === failedPath) {
    return children;
  }
  return (
    <Image
      source={{ uri: apiUrl + path }}
      resizeMode="contain"
      onError={() => setFailedPath(path)}
      style={{ width, height }}
    />
  );
}
