export const ZONE_CONTENT = {
  LT2: {
    effort: 'Comfortably hard',
    description:
      'Your second lactate threshold: about the pace you could race for an hour. You can speak only a few words at a time.',
    example: '5 × 4 min with 1 min of jogging, or 20 min straight.',
  },
  SubT: {
    effort: 'Strong and controlled',
    description:
      'Just under threshold. It brings most of the benefit of LT2 with less fatigue, so you can run more of it. Finish feeling that you have two more reps in you.',
    example: '5 × 6 min with 1 min of rest, or 10 × 3 min.',
  },
  LT1: {
    effort: 'Brisk but smooth',
    description:
      'Your first lactate threshold, where breathing starts to deepen. You can still speak in short sentences.',
    example: '3 × 10 min with 2 min of jogging, or 30–50 min straight.',
  },
  Steady: {
    effort: 'Moderate',
    description:
      'Quicker than easy, but never a strain. It builds aerobic strength on days between workouts.',
    example: '30–60 min, or the last third of an easy run.',
  },
  LongRun: {
    effort: 'Relaxed',
    description:
      'A pace you can hold for your longest run of the week. Start at the slow end and let it come down by itself.',
    example: '60 min or more. Take water when it is warm.',
  },
  Easy: {
    effort: 'Conversational',
    description:
      'Where most of your running belongs. You can chat in full sentences, and slower than this range is fine too.',
    example: 'Recovery days, warm-ups and cool-downs.',
  },
};
