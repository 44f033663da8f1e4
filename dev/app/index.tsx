import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { App } from '../../client/src/App';
import { createDevAdapters } from './createDevAdapters';
import { waitForDevSettings } from './devSetting';
import { DevMenu } from './menu/DevMenu';

const adapters = createDevAdapters();

function DevApp() {
  const [areSettingsLoaded, setAreSettingsLoaded] = useState(false);

  useEffect(() => {
    void waitForDevSettings().then(() => setAreSettingsLoaded(true));
  }, []);

  if (!areSettingsLoaded) return null;
  return (
    <App adapters={adapters}>
      <DevMenu />
    </App>
  );
}

registerRootComponent(DevApp);
