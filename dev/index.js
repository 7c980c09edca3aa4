// The entry point of the browser preview. It hands stand-in services to the same App as the phone.
// docs/testing.md lists the query parameters.
import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { App } from '../App';
import { createPreviewServices } from './createPreviewServices';
import { emulateFontScale } from './emulateFontScale';
import { NotificationBanners } from './NotificationBanners';

const url = new URL(window.location.href);
const servicesPromise = createPreviewServices(url);
if (url.searchParams.has('fontScale')) emulateFontScale(Number(url.searchParams.get('fontScale')));

function PreviewApp() {
  const [services, setServices] = useState(null);

  useEffect(() => {
    servicesPromise.then(setServices);
  }, []);

  if (!services) return null;
  return (
    <>
      <App services={services} />
      <NotificationBanners notifier={services.notifier} />
    </>
  );
}

registerRootComponent(PreviewApp);
