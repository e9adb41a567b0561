import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { PineTree } from './PineTree';
import type { SceneProps } from './sceneProps';

export function RiverScene({ colors, waterFill }: SceneProps): ReactElement {
  const { hills, tree, highlight } = colors;
  return (
    <>
      <Path
        d="M0 138C30 112 58 100 92 116S150 150 196 142 268 92 322 98 380 122 400 130V300H0Z"
        fill={hills[0]}
      />
      <Path d="M0 150C52 132 120 150 200 170 268 152 330 132 400 146V300H0Z" fill={hills[1]} />
      <Path d="M0 184C60 168 130 182 196 206 270 180 340 172 400 186V300H0Z" fill={hills[2]} />
      <Path
        d="M196 169C180 178 166 186 180 196 200 210 176 216 140 228 90 244 56 268 40 300H330C288 276 252 262 256 240 260 220 262 208 222 194 202 187 200 178 206 169Z"
        fill={waterFill}
      />
      <Path d="M0 226C40 218 86 226 116 238 80 254 60 276 54 300H0Z" fill={hills[3]} />
      <Path d="M400 216C346 216 300 234 274 262 288 276 306 286 322 300H400Z" fill={hills[3]} />
      <Path
        d="M204 216h26M160 238h44M186 252h30M124 268h52M208 278h40"
        stroke={highlight}
        strokeOpacity={0.5}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <PineTree x={22} y={256} scale={1.15} color={tree} />
      <PineTree x={52} y={248} scale={0.9} color={tree} />
      <PineTree x={78} y={238} scale={0.62} color={tree} />
      <PineTree x={308} y={258} scale={0.72} color={tree} />
      <PineTree x={338} y={268} scale={1.1} color={tree} />
      <PineTree x={374} y={258} scale={1.3} color={tree} />
    </>
  );
}
