import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { PineTree } from './PineTree';
import type { SceneProps } from './sceneProps';

export function LakeScene({ colors, waterFill }: SceneProps): ReactElement {
  const { hills, tree, highlight } = colors;
  return (
    <>
      <Path
        d="M0 128C36 100 70 96 110 118S180 150 226 134 310 96 356 108 390 124 400 128V190H0Z"
        fill={hills[0]}
      />
      <Path d="M0 146C60 132 130 152 196 168 260 150 330 134 400 146V190H0Z" fill={hills[1]} />
      <Rect y={174} width={400} height={126} fill={waterFill} />
      <Path d="M0 156C50 154 110 168 158 188 110 196 50 198 0 198Z" fill={hills[2]} />
      <Path d="M400 160C350 162 306 176 268 196 312 204 360 206 400 206Z" fill={hills[2]} />
      <Path d="M0 244C50 246 104 268 138 300H0Z" fill={hills[3]} />
      <Path
        d="M178 198h34M112 220h40M196 250h64M290 232h38M236 272h48"
        stroke={highlight}
        strokeOpacity={0.5}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M228 186l23 44h-23ZM225 198v32h-16Z" fill={highlight} />
      <Path d="M204 234h50l-8 9h-35Z" fill={tree} />
      <PineTree x={24} y={272} scale={1.3} color={tree} />
      <PineTree x={60} y={278} scale={1} color={tree} />
      <PineTree x={88} y={286} scale={0.66} color={tree} />
    </>
  );
}
