import { Canvas, type RootState } from '@react-three/fiber';
import type { ReactNode } from 'react';

import { SceneContent, type SceneContentProps } from './SceneContent';

export type SceneCanvasProps = SceneContentProps & {
  isRendering: boolean;
  onReady(): void;
  onShaderError(): void;
};

/** The default export of this module is the only way into three, and it is loaded lazily. */
export default function SceneCanvas({ isRendering, onReady, onShaderError, ...props }: SceneCanvasProps): ReactNode {
  function handleCreated({ gl }: RootState): void {
    gl.debug.onShaderError = onShaderError;
    onReady();
  }

  return (
    <Canvas frameloop={isRendering ? 'always' : 'never'} onCreated={handleCreated}>
      <SceneContent {...props} />
    </Canvas>
  );
}
