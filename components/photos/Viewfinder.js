import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { useLocale } from '../../hooks/useLocale';
import { createStyleHook } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { rethrowAs } from '../../utils/AppError';
import { withTimeout } from '../../utils/withTimeout';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { FlashlightIcon, FlashlightOffIcon } from '../icons';
import { CameraLayout } from './CameraLayout';

const CAMERA_TIMEOUT_MS = 15_000;

function CameraControls({ isReady, isTorchOn, onShutterPress, onTorchPress }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={styles.controls}>
      <View style={styles.spacer} />
      <Touchable
        label={t('camera.shutter')}
        // On Android, a capture that starts before the camera is ready never settles.
        disabled={!isReady}
        style={[styles.shutter, !isReady && styles.disabled]}
        onPress={onShutterPress}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? FlashlightIcon : FlashlightOffIcon}
        tone={isTorchOn ? 'warning' : 'text'}
        label={t('camera.torch')}
        onPress={onTorchPress}
      />
    </View>
  );
}

/** The live preview and its controls. `onUnavailable` must be a stable function. */
export function Viewfinder({ title, onCapture, onUnavailable }) {
  const { camera } = useServices();
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (isReady) return undefined;
    const timer = setTimeout(onUnavailable, CAMERA_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady, onUnavailable]);

  function takePicture() {
    return withTimeout(previewRef.current.takePicture(), CAMERA_TIMEOUT_MS).then(
      onCapture,
      rethrowAs('captureFailed'),
    );
  }

  const controls = (
    <CameraControls
      isReady={isReady}
      isTorchOn={isTorchOn}
      onShutterPress={takePicture}
      onTorchPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <CameraLayout title={title} controls={controls}>
      <camera.Preview
        ref={previewRef}
        style={StyleSheet.absoluteFill}
        isTorchOn={isTorchOn}
        onReady={() => setIsReady(true)}
        onError={onUnavailable}
      />
    </CameraLayout>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
    spacer: { width: sizes.touchTarget },
    shutter: {
      width: 76,
      height: 76,
      padding: spacing.xs,
      borderWidth: 4,
      borderColor: colors.primary,
      borderRadius: radii.pill,
    },
    shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.primary },
    disabled: { opacity: 0.4 },
  }),
);
