import type { ExerciseTexts } from './exercises';
import type { TemplateTexts } from './templates';

export const exercises: ExerciseTexts = {
  jumpingJacks: { name: 'Jumping jacks', cue: 'Land softly and keep a steady rhythm.' },
  burpee: { name: 'Burpee', cue: 'Chest to the floor, then jump up tall.' },
  mountainClimber: { name: 'Mountain climber', cue: 'Keep your hips level while the knees drive forward.' },
  squatJump: { name: 'Squat jump', cue: 'Jump as high as you can and land quietly.' },
  skaterJump: { name: 'Skater jump', cue: 'Leap sideways and hold each landing for a moment.' },
  pogoHop: { name: 'Pogo hops', cue: 'Bounce from the ankles with almost straight knees.' },
  lateralShuffle: { name: 'Lateral shuffle', cue: 'Stay low and never let your feet cross.' },
  quickFeet: { name: 'Quick feet', cue: 'Tiny, fast steps on the balls of your feet.' },
  bearCrawl: { name: 'Bear crawl', cue: 'Knees hover just off the floor, back flat.' },
  ropeSkipping: { name: 'Rope skipping', cue: 'Turn the rope from your wrists and jump low.' },
  sprint30m: { name: '30 m sprint', cue: 'Start standing and run through the line. Enter your best try.' },
  shuttleRun: { name: 'Shuttle run 4 × 10 m', cue: 'Touch the line with one hand at every turn.' },
  standingLongJump: {
    name: 'Standing long jump',
    cue: 'Take off with both feet and measure to the rear heel.',
  },
  verticalJump: { name: 'Vertical jump', cue: 'Measure from your standing reach to your highest touch.' },
  maximumPushUps: { name: 'Push-up test', cue: 'Count clean reps until your form breaks.' },
  highKnees: { name: 'High knees', cue: 'Knees to hip height, upper body tall.' },
  heelFlicks: { name: 'Heel flicks', cue: 'Pull your heels up quickly under your hips.' },
  powerSkip: { name: 'Power skips', cue: 'Drive one knee and the opposite arm up on each skip.' },
  legSwing: { name: 'Leg swings', cue: 'Hold on to something and swing a little higher each time.' },
  strides: { name: 'Strides', cue: 'Build up to a fast, relaxed pace, then walk back.' },
  easyJog: { name: 'Easy jog', cue: 'Slow enough to talk in full sentences.' },
  recoveryWalk: { name: 'Walk', cue: 'Let your arms swing and your breathing settle.' },
  legShakeOut: { name: 'Leg shake-out', cue: 'Lie on your back and shake both legs loosely.' },
  foamRollCalves: { name: 'Foam roll: calves', cue: 'Roll slowly from the ankle to just below the knee.' },
  foamRollQuads: {
    name: 'Foam roll: front of the thigh',
    cue: 'Rest on your forearms and stop short of the kneecap.',
  },
  foamRollGlutes: { name: 'Foam roll: glutes', cue: 'Sit on the roller and lean into one side.' },
  foamRollUpperBack: {
    name: 'Foam roll: upper back',
    cue: 'Support your head and stay above the lower ribs.',
  },
  legsUpWall: { name: 'Legs up the wall', cue: 'Hips close to the wall, arms relaxed on the floor.' },
  bellyBreathing: { name: 'Belly breathing', cue: 'In through the nose for four counts, out for six.' },
  squat: { name: 'Squat', cue: 'Heels down, knees in line with your toes.' },
  gobletSquat: { name: 'Goblet squat', cue: 'Hold the weight at your chest and sit between your heels.' },
  backSquat: { name: 'Back squat', cue: 'Brace before each rep, and lift with a spotter.' },
  reverseLunge: { name: 'Reverse lunge', cue: 'Step back and push up through the front foot.' },
  splitSquat: { name: 'Bulgarian split squat', cue: 'Rear foot on a bench, then lower straight down.' },
  romanianDeadlift: {
    name: 'Romanian deadlift',
    cue: 'Push your hips back and keep the weight close to your legs.',
  },
  gluteBridge: { name: 'Glute bridge', cue: 'Lift until knees, hips and shoulders form a line.' },
  nordicCurl: { name: 'Nordic hamstring curl', cue: 'Anchor your heels and lower as slowly as you can.' },
  calfRaise: { name: 'Calf raise', cue: 'Rise all the way and take three seconds to lower.' },
  pushUp: { name: 'Push-up', cue: 'One straight line from head to heels.' },
  pullUp: { name: 'Pull-up', cue: 'Start from straight arms and pull without swinging.' },
  dumbbellRow: { name: 'Dumbbell row', cue: 'Flat back, elbow towards your hip.' },
  shoulderPress: { name: 'Shoulder press', cue: 'Press overhead without arching your back.' },
  plank: { name: 'Plank', cue: 'Tighten your stomach and glutes, and keep breathing.' },
  sidePlank: { name: 'Side plank', cue: 'Elbow under the shoulder, hips high.' },
  deadBug: { name: 'Dead bug', cue: 'Lower one arm and the opposite leg with your back on the floor.' },
  hamstringStretch: {
    name: 'Hamstring stretch',
    cue: 'Heel forward, then tip from the hips with a long back.',
  },
  quadStretch: { name: 'Quad stretch', cue: 'Heel to your seat, knees together.' },
  calfStretch: { name: 'Calf stretch', cue: 'Lean on a wall and press the rear heel down.' },
  hipFlexorStretch: {
    name: 'Hip flexor stretch',
    cue: 'Kneel on one knee, tuck your pelvis and ease forward.',
  },
  figureFourStretch: {
    name: 'Figure-four stretch',
    cue: 'Ankle over the knee, then draw both legs towards you.',
  },
  butterflyStretch: { name: 'Butterfly stretch', cue: 'Soles together, sit tall and let the knees sink.' },
  chestStretch: { name: 'Doorway chest stretch', cue: 'Forearm on the frame, then turn gently away.' },
  shoulderStretch: {
    name: 'Cross-body shoulder stretch',
    cue: 'Draw the arm across your chest with the shoulder low.',
  },
  neckStretch: { name: 'Neck stretch', cue: 'Ear towards the shoulder, without pulling.' },
  spinalTwist: { name: 'Lying twist', cue: 'Knees to one side, both shoulders on the floor.' },
  catCow: { name: 'Cat and cow', cue: 'Round and arch your back in time with your breath.' },
  childPose: { name: 'Child’s pose', cue: 'Sit back on your heels and reach far forward.' },
  ankleCircles: { name: 'Ankle circles', cue: 'Draw slow, wide circles in both directions.' },
  bandAnkleEversion: {
    name: 'Ankle turn-out with band',
    cue: 'Turn the foot outwards and keep the knee still.',
  },
  singleLegBalance: { name: 'Single-leg balance', cue: 'Soft knee, with something to hold within reach.' },
  quadSet: { name: 'Quad set', cue: 'Press the back of the knee into a towel for five seconds.' },
  straightLegRaise: { name: 'Straight-leg raise', cue: 'Tighten the thigh first, then lift slowly.' },
  heelSlide: { name: 'Heel slide', cue: 'Slide the heel towards you only as far as is comfortable.' },
  clamshell: { name: 'Clamshell', cue: 'Feet together, open the top knee without rolling back.' },
  bandExternalRotation: {
    name: 'Shoulder rotation with band',
    cue: 'Elbow at your side, turn the forearm outwards.',
  },
  wallSlide: { name: 'Wall slide', cue: 'Slide your forearms up the wall without shrugging.' },
  packKit: { name: 'Pack your kit', cue: 'Shoes, both shirts and something warm for afterwards.' },
  fillWaterBottle: { name: 'Fill your water bottle', cue: 'Put it next to your bag, with a snack.' },
  checkMeetingPoint: { name: 'Check the meeting point', cue: 'Know when to be there and how you get there.' },
  earlyNight: { name: 'Get an early night', cue: 'Put your phone away half an hour before bed.' },
  watchVideo: { name: 'Watch the competition video', cue: 'Follow your own position from start to finish.' },
  noteStrengths: { name: 'Note two things that went well', cue: 'Name the moment, not just the feeling.' },
  setGoal: { name: 'Set one goal for next week', cue: 'Choose something that you can practise yourself.' },
};

export const templates: TemplateTexts = {
  bodyweightCircuit: {
    title: 'Bodyweight circuit',
    description: 'Warm up for five minutes first. Clean movement matters more than speed.',
  },
  speedTests: {
    title: 'Speed and jump tests',
    description:
      'Warm up well and ask someone to time and measure you. Take three tries at each test, rest fully between them, and enter your best.',
  },
  easyRun: { title: 'Easy 5 km', description: 'Run at a pace at which you could hold a conversation.' },
  trackIntervals: {
    title: '4 × 400 m intervals',
    description: 'Jog for ten minutes before you start. Aim for the same time in every interval.',
  },
  shortIntervals: {
    title: '10 × 30 s fast',
    description: 'Jog for ten minutes before you start. Run fast but relaxed, and walk in the rests.',
  },
  afterMatch: {
    title: 'After the match',
    description:
      'Start soon after you finish, and have a drink as you go. Afterwards tell us how sore you feel.',
  },
  foamRolling: {
    title: 'Foam roller recovery',
    description: 'Roll slowly, and leave out joints, bruises and anything that hurts.',
  },
  legsAndCore: {
    title: 'Legs and core',
    description: 'Choose a weight that leaves you two more clean reps, and enter what you really lifted.',
  },
  upperBody: { title: 'Upper body', description: 'Lower slowly, and end a set as soon as your form slips.' },
  homeStrength: {
    title: 'Strength at home',
    description: 'All you need is a mat. Move slowly through the full range.',
  },
  hipsAndHamstrings: {
    title: 'Hips and hamstrings',
    description: 'Ease into each stretch until you feel a gentle pull. Don’t bounce.',
  },
  backAndShoulders: {
    title: 'Back and shoulders',
    description: 'Breathe slowly and let go a little more each time you breathe out.',
  },
  ankleStability: {
    title: 'Ankle stability',
    description:
      'Follow your physiotherapist’s advice wherever it differs from this plan. Stop if pain or swelling increases.',
  },
  kneeBasics: {
    title: 'Knee basics',
    description:
      'Follow your physiotherapist’s advice and do only the exercises they have cleared. Stop if pain or swelling increases.',
  },
  competitionChecklist: { title: 'Ready for match day', description: 'Tick these off the evening before.' },
  videoReview: {
    title: 'Video review',
    description: 'Write your goal in the note, so that we can talk about it at training.',
  },
};
