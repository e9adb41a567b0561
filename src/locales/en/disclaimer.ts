export const disclaimer = {
  title: 'Before you go near the water',
  updated: 'This safety notice has changed. Please read it again.',
  levels: {
    title: 'Levels can change suddenly',
    body: 'Dams and power plants release water at any hour, even in fine weather.',
  },
  data: {
    title: 'The data is indicative',
    body: 'Readings can be late or wrong. The provider accepts no liability for them.',
  },
  care: {
    title: 'Take great care near water',
    body: 'Follow the signs on site and always keep a way back to the bank.',
  },
  accept: 'Accept',
};
