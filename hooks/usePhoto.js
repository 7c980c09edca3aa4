import { useEffect, useState } from 'react';
import { Image } from 'react-native';

import { CAMERA_ASPECT_RATIO } from '../constants/limits';
import { logError } from '../utils/logError';
import { useAppState, useServices } from './useAppContext';

/** Returns `getPhotoUri(filePath)`, which is null for a file that is not on the device. */
export function useGetPhotoUri() {
  const { photoFiles } = useServices();
  // Subscribing renders the caller again after retention or a restore changes the files.
  useAppState((state) => state.photoRevision);
  return (filePath) => (photoFiles.hasFile(filePath) ? photoFiles.getUri(filePath) : null);
}

export function useAspectRatio(uri) {
  const [aspectRatio, setAspectRatio] = useState(CAMERA_ASPECT_RATIO);
  useEffect(() => {
    Image.getSize(uri, (width, height) => setAspectRatio(width / height), logError);
  }, [uri]);
  return aspectRatio;
}
