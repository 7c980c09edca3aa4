import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Button } from '../components/controls/Button';
import { ButtonRow } from '../components/controls/ButtonRow';
import { CameraOffIcon, CheckIcon, RotateCcwIcon } from '../components/icons';
import { EmptyState } from '../components/layout/EmptyState';
import { MediaScreen } from '../components/layout/MediaScreen';
import { ScrollContent } from '../components/layout/Screen';
import { CameraLayout } from '../components/photos/CameraLayout';
import { Viewfinder } from '../components/photos/Viewfinder';
import { useOperations, useServices } from '../hooks/useAppContext';
import { useCameraPermission } from '../hooks/useCameraPermission';
import { useLocale } from '../hooks/useLocale';
import { useSystemSettings } from '../hooks/useSystemSettings';

function CameraProblem({ title, heading, message, children }) {
  return (
    <MediaScreen title={title}>
      <ScrollContent>
        <EmptyState icon={CameraOffIcon} title={heading} message={message}>
          {children}
        </EmptyState>
      </ScrollContent>
    </MediaScreen>
  );
}

function CaptureReview({ title, uri, onRetake, onUse }) {
  const { t } = useLocale();
  const buttons = [
    { label: t('camera.retake'), icon: RotateCcwIcon, variant: 'secondary', onPress: onRetake },
    { label: t('camera.use'), icon: CheckIcon, onPress: onUse },
  ];
  return (
    <CameraLayout title={title} controls={<ButtonRow buttons={buttons} />}>
      <Image
        accessible
        role="img"
        aria-label={t('camera.capture')}
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </CameraLayout>
  );
}

export function CameraScreen({ navigation, route }) {
  const { scenarioId, itemId, title } = route.params;
  const { t } = useLocale();
  const { haptics } = useServices();
  const { openAppSettings } = useSystemSettings();
  const { attachPhoto, discardCaptures } = useOperations();
  const isFocused = useIsFocused();
  const hasPermission = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const [captureUri, setCaptureUri] = useState(null);
  const markUnavailable = useCallback(() => setIsUnavailable(true), []);

  useEffect(() => () => void discardCaptures(), [discardCaptures]);

  async function retakePhoto() {
    await discardCaptures();
    setCaptureUri(null);
  }

  async function acceptPhoto() {
    await attachPhoto(scenarioId, itemId, captureUri);
    // The preview is unmounted during the review; iOS plays no haptics while it is active.
    haptics.playTap();
    // The user may have closed the screen while the photo was being saved.
    if (navigation.isFocused()) navigation.goBack();
  }

  if (captureUri) {
    return (
      <CaptureReview title={title} uri={captureUri} onRetake={retakePhoto} onUse={acceptPhoto} />
    );
  }
  if (hasPermission === false) {
    return (
      <CameraProblem
        title={title}
        heading={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
      >
        <Button label={t('common.openSettings')} onPress={openAppSettings} />
      </CameraProblem>
    );
  }
  if (isUnavailable) {
    return (
      <CameraProblem
        title={title}
        heading={t('camera.unavailableTitle')}
        message={t('camera.unavailableMessage')}
      >
        <Button label={t('common.retry')} onPress={() => setIsUnavailable(false)} />
      </CameraProblem>
    );
  }
  if (!hasPermission || !isFocused) return <MediaScreen title={title} />;
  return <Viewfinder title={title} onCapture={setCaptureUri} onUnavailable={markUnavailable} />;
}
