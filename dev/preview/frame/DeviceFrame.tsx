import { useEffect, useRef, useState } from 'react';
import { DEVICE_PROFILES, type DeviceName } from '../devices';

const FRAME_MARGIN_PX = 56;

export function DeviceFrame({ deviceName }: { deviceName: DeviceName }) {
  const { viewport, insets } = DEVICE_PROFILES[deviceName];
  const containerRef = useRef<HTMLElement>(null);
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const observer = new ResizeObserver(([{ contentRect }]) =>
      setScale(
        Math.min(
          1,
          (contentRect.width - FRAME_MARGIN_PX) / viewport.width,
          (contentRect.height - FRAME_MARGIN_PX) / viewport.height,
        ),
      ),
    );
    observer.observe(containerRef.current!);
    return () => observer.disconnect();
  }, [viewport]);

  return (
    <main ref={containerRef}>
      <div className="device" style={{ ...viewport, scale }}>
        <iframe title="Pelmet" src={`/app.html?device=${deviceName}`} />
        <div className="status-bar" style={{ height: insets.top }}>
          9:41
        </div>
        <div className="home-indicator" />
      </div>
    </main>
  );
}
