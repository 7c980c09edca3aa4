import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image } from 'react-native';

import { drawScene } from '../drawScene';

/** A camera that always sees a stove. `fault` is 'denied', 'unavailable' or undefined. */
export function createCamera(fault) {
  function Preview({ ref, style, onReady, onError }) {
    const [uri, setUri] = useState(null);
    useImperativeHandle(ref, () => ({ takePicture: async () => uri }));

    const startPreview = useEffectEvent((sceneUri) => {
      setUri(sceneUri);
      (fault === 'unavailable' ? onError : onReady)();
    });

    useEffect(() => {
      drawScene('stove').then((sceneUri) => startPreview(sceneUri));
    }, []);

    return uri && <Image source={{ uri }} style={style} />;
  }

  const hasPermission = async () => fault !== 'denied';
  return { Preview, hasPermission, requestPermission: hasPermission };
}
