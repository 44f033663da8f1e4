import { useEffect, useRef, type ReactNode } from 'react';

/** Holds a Skia canvas over its parent, and lets touches through. */
export function CanvasHost({ children }: { children: ReactNode }) {
  const hostRef = useRef<HTMLDivElement>(null);

  // CanvasKit keeps every canvas it has drawn on, and through the canvas's parents the whole closed
  // screen, video and pose track included.
  useEffect(() => {
    const host = hostRef.current;
    return () => {
      if (host && !host.isConnected) host.querySelector('canvas')?.remove();
    };
  }, []);

  return (
    <div ref={hostRef} style={{ position: 'absolute', inset: 0, display: 'flex', pointerEvents: 'none' }}>
      {children}
    </div>
  );
}
