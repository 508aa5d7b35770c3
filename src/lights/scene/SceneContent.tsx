/* eslint-disable react/no-unknown-property -- The elements are three.js objects, not DOM elements. */
import { useFrame } from '@react-three/fiber';
import { noop } from 'es-toolkit/function/noop';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import type { BufferAttribute, BufferGeometry, ShaderMaterialParameters } from 'three';
import { DoubleSide } from 'three/src/constants.js';

import { createDayShapes } from '../geometry/dayShapes';
import { createVertexBuffers, type VertexBuffers } from '../geometry/vertexBuffers';
import { createVesselModel } from '../geometry/vesselModel';
import { environmentShader } from './environmentShader';
import { glitterShader, glowShader } from './lightShaders';
import { createLightUniforms, createSceneUniforms, updateUniforms, type SceneFrame } from './sceneUniforms';
import { vesselReflectionShader, vesselShader } from './vesselShaders';

/** From back to front. Lanterns come last: only their arcs hide them, never the vessel. */
const LAYERS = {
  environment: { renderOrder: 0, shader: environmentShader, hasDepth: false },
  vesselReflection: { renderOrder: 1, shader: vesselReflectionShader, hasDepth: true },
  glitter: { renderOrder: 2, shader: glitterShader, hasDepth: false },
  vessel: { renderOrder: 3, shader: vesselShader, hasDepth: true },
  glow: { renderOrder: 4, shader: glowShader, hasDepth: false },
};

/**
 * Attaches without ever detaching. A string `attach` removes the attribute before the geometry is disposed,
 * so three would never delete its GPU buffer.
 */
function attachAttribute(name: string): (geometry: BufferGeometry, attribute: BufferAttribute) => () => void {
  return (geometry, attribute) => {
    geometry.setAttribute(name, attribute);
    return noop;
  };
}

type LayerMeshProps = {
  layer: keyof typeof LAYERS;
  uniforms: ShaderMaterialParameters['uniforms'];
  /** Defaults to a unit plane. */
  buffers?: VertexBuffers;
};

function LayerMesh({ layer, uniforms, buffers }: LayerMeshProps): ReactNode {
  const { renderOrder, shader, hasDepth } = LAYERS[layer];
  // As a constructor argument `uniforms` keeps its identity; as a prop it would be copied.
  const parameters = useMemo(() => ({ ...shader, uniforms }), [shader, uniforms]);
  return (
    // The shaders do their own projection, so three's camera must not cull.
    <mesh renderOrder={renderOrder} frustumCulled={false}>
      {buffers ? (
        <bufferGeometry>
          <bufferAttribute attach={attachAttribute('position')} args={[buffers.positions, 3]} />
          <bufferAttribute attach={attachAttribute('normal')} args={[buffers.normals, 3]} />
          <bufferAttribute attach={attachAttribute('paint')} args={[buffers.colours, 3]} />
        </bufferGeometry>
      ) : (
        <planeGeometry />
      )}
      <shaderMaterial args={[parameters]} side={DoubleSide} transparent premultipliedAlpha depthTest={hasDepth} />
    </mesh>
  );
}

export type SceneContentProps = Pick<
  SceneFrame,
  'config' | 'viewport' | 'isAnswered' | 'isDaylight' | 'isMotionReduced'
> & { getLiveBearing(): number };

export function SceneContent({ getLiveBearing, ...props }: SceneContentProps): ReactNode {
  const { config, isDaylight } = props;
  const [uniforms] = useState(createSceneUniforms);
  const lightUniforms = useMemo(
    () => config.lights.map((light) => ({ ...uniforms, ...createLightUniforms(light) })),
    [config, uniforms],
  );
  const vesselBuffers = useMemo(() => createVertexBuffers(createVesselModel(config.hull)), [config.hull]);
  const dayShapeBuffers = useMemo(() => createVertexBuffers(createDayShapes(config)), [config]);

  useFrame(({ size, clock }, deltaSeconds) =>
    updateUniforms(uniforms, lightUniforms, {
      ...props,
      canvasSize: size,
      bearingDeg: getLiveBearing(),
      elapsedSeconds: clock.elapsedTime,
      deltaSeconds,
    }),
  );

  return (
    <>
      <LayerMesh layer="environment" uniforms={uniforms} />
      {/* The key replaces the geometries, which frees their GPU buffers; replacing only attributes would not. */}
      <Fragment key={config.id}>
        <LayerMesh layer="vesselReflection" uniforms={uniforms} buffers={vesselBuffers} />
        <LayerMesh layer="vessel" uniforms={uniforms} buffers={vesselBuffers} />
        {isDaylight && config.dayShapes.length > 0 && (
          <LayerMesh layer="vessel" uniforms={uniforms} buffers={dayShapeBuffers} />
        )}
        {lightUniforms.map((uniformsOfLight, index) => (
          <Fragment key={index}>
            <LayerMesh layer="glitter" uniforms={uniformsOfLight} />
            <LayerMesh layer="glow" uniforms={uniformsOfLight} />
          </Fragment>
        ))}
      </Fragment>
    </>
  );
}
