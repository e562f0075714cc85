import type { Drawing } from '../../ui';

/** These show no food, so that none contradicts a recipe of unknown dish type. */
export const KITCHENWARE_DRAWINGS = {
  utensilJar: [
    { d: 'M46 66l-7-22c-14-1-19-23-8-27s20 16 13 25l9 24z', fill: 'brown' },
    { d: 'M58 66V42l-6-6V16q0-3 3-3h12q3 0 3 3v20l-6 6v24z', fill: 'red' },
    { d: 'M69 66l9-20c-7-9 1-24 13-20s9 21-8 22l-8 18z', fill: 'yellow' },
    { d: 'M38 64h44v29q0 9-9 9H47q-9 0-9-9z', fill: 'white' },
    { d: 'M38 73h44v7H38zM38 86h44v6H38z', fill: 'blue' },
    { d: 'M37 60h46a3 3 0 0 1 0 6H37a3 3 0 0 1 0-6z', fill: 'white' },
    { d: 'M58 20v12M64 20v12M28 102h64M98 102h4M18 102h4' },
  ],
  scale: [
    { d: 'M54 40h12v12H54z', fill: 'white' },
    { d: 'M24 24h72c-3 12-12 18-24 18H48c-12 0-21-6-24-18z', fill: 'yellow' },
    { d: 'M47 49h26q9 0 10 9l5 35H32l5-35q1-9 10-9z', fill: 'green' },
    {
      d: 'M45 71a15 15 0 1 0 30 0a15 15 0 1 0-30 0zM31 92h58a3.5 3.5 0 0 1 0 7H31a3.5 3.5 0 0 1 0-7z',
      fill: 'white',
    },
    { d: 'M60 71l7-7M60 60v2M60 80v2M49 71h2M69 71h2M22 99h76M104 99h3M13 99h3' },
    { d: 'M57 71a3 3 0 1 0 6 0a3 3 0 1 0-6 0z', fill: 'red' },
  ],
  ovenMitt: [
    {
      d: 'M47 85c-6-8-20-16-22-27-2-10 9-14 14-6l5 7c-5-22 1-41 20-41 26 0 27 32 18 67z',
      fill: 'red',
    },
    { d: 'M64 63c-20-12-9-24 0-14 9-10 20 2 0 14z', fill: 'white' },
    { d: 'M85 92c14-11 21 9 0 4' },
    { d: 'M46 84h37q3 0 3 3v11q0 3-3 3H46q-3 0-3-3V87q0-3 3-3z', fill: 'white' },
    { d: 'M51 93h3M59 93h3M67 93h3M75 93h3M30 35l-5-4M37 24l-3-5M97 40l6-2' },
  ],
  apron: [
    {
      d: 'M47 36c-3-28 29-28 26 0M33 62c-13-10-21 3-6 3-8 3-5 12-13 16M87 62c13-10 21 3 6 3 8 3 5 12 13 16',
    },
    { d: 'M45 34h30q0 23 13 26l2 36q0 7-7 7H37q-7 0-7-7l2-36q13-3 13-26z', fill: 'blue' },
    { d: 'M46 73h28v8q0 12-14 12T46 81z', fill: 'white' },
    { d: 'M32 60h56a2.5 2.5 0 0 1 0 5H32a2.5 2.5 0 0 1 0-5z', fill: 'white' },
    {
      d: 'M48.5 41a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0zM66.5 41a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0z',
      fill: 'yellow',
    },
    { d: 'M52 78h3M59 78h2M65 78h3' },
  ],
  chefHat: [
    { d: 'M37 82V62c-24-3-21-35 4-32 6-17 32-17 38 0 25-3 28 29 4 32v20z', fill: 'white' },
    { d: 'M36 80h48v15q0 4-4 4H40q-4 0-4-4z', fill: 'red' },
    { d: 'M49 80V66M60 80V62M71 80V66M41 30q-2 5-1 10M79 30q2 5 1 10M28 99h64M98 99h4M18 99h4' },
  ],
} satisfies Record<string, Drawing>;
