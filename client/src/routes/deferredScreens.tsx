import { useEffect, useState, type ComponentType } from 'react';
import { View } from 'react-native';
import { DelayedSpinner } from '../components/states/DelayedSpinner';

type DeferredChunk = Awaited<ReturnType<typeof importDeferredChunk>>;

function importDeferredChunk() {
  return import('./deferredChunk');
}

/** Only a prefetch: opening a deferred screen imports the chunk again and reports a failure. */
export function prefetchDeferredScreens(): void {
  importDeferredChunk().catch(() => undefined);
}

/** Throws a failed import to the error boundary. Unlike `React.lazy`, it imports again on the next mount. */
function useDeferredChunk(): DeferredChunk | undefined {
  const [result, setResult] = useState<{ chunk?: DeferredChunk; error?: unknown }>({});
  useEffect(() => {
    importDeferredChunk().then(
      (chunk) => setResult({ chunk }),
      (error: unknown) => setResult({ error }),
    );
  }, []);
  if (result.error) throw result.error;
  return result.chunk;
}

export function deferScreen<Name extends keyof DeferredChunk>(name: Name): DeferredChunk[Name] {
  return function DeferredScreen(props: object) {
    const LoadedScreen = useDeferredChunk()?.[name] as ComponentType | undefined;
    if (LoadedScreen) return <LoadedScreen {...props} />;
    return (
      <View className="flex-1 items-center justify-center">
        <DelayedSpinner size="large" />
      </View>
    );
  } as DeferredChunk[Name];
}
