import type { ExerciseTexts } from './exercises';
import type { TemplateTexts } from './templates';

export const exercises: ExerciseTexts = {
  jumpingJacks: { name: 'Hampelmann', cue: 'Lande weich und halte einen gleichmäßigen Rhythmus.' },
  burpee: { name: 'Burpee', cue: 'Brust zum Boden, dann gestreckt hochspringen.' },
  mountainClimber: { name: 'Bergsteiger', cue: 'Die Hüfte bleibt ruhig, die Knie ziehen nach vorn.' },
  squatJump: { name: 'Strecksprung aus der Hocke', cue: 'Spring so hoch du kannst und lande leise.' },
  skaterJump: { name: 'Eisläufersprung', cue: 'Spring zur Seite und halte jede Landung kurz.' },
  pogoHop: { name: 'Fußgelenksprünge', cue: 'Federe aus den Fußgelenken, die Knie fast gestreckt.' },
  lateralShuffle: { name: 'Sidesteps', cue: 'Bleib tief und überkreuze die Füße nicht.' },
  quickFeet: { name: 'Tappings', cue: 'Kleine, schnelle Schritte auf den Fußballen.' },
  bearCrawl: { name: 'Bärengang', cue: 'Die Knie schweben knapp über dem Boden, der Rücken ist gerade.' },
  ropeSkipping: { name: 'Seilspringen', cue: 'Schwing das Seil aus den Handgelenken und spring flach.' },
  sprint30m: {
    name: '30-m-Sprint',
    cue: 'Starte aus dem Stand und lauf durchs Ziel. Der beste Versuch zählt.',
  },
  shuttleRun: { name: 'Pendellauf 4 × 10 m', cue: 'Berühre bei jeder Wende die Linie mit einer Hand.' },
  standingLongJump: { name: 'Standweitsprung', cue: 'Spring beidbeinig ab und miss bis zur hinteren Ferse.' },
  verticalJump: {
    name: 'Standhochsprung',
    cue: 'Miss von deiner Reichhöhe im Stand bis zum höchsten Anschlag.',
  },
  maximumPushUps: { name: 'Liegestütztest', cue: 'Zähle, solange die Wiederholungen sauber sind.' },
  highKnees: { name: 'Kniehebelauf', cue: 'Knie auf Hüfthöhe, der Oberkörper bleibt aufrecht.' },
  heelFlicks: { name: 'Anfersen', cue: 'Zieh die Fersen schnell Richtung Gesäß.' },
  powerSkip: { name: 'Hopserlauf', cue: 'Zieh bei jedem Absprung Knie und Gegenarm nach oben.' },
  legSwing: { name: 'Beinpendel', cue: 'Halte dich fest und schwinge jedes Mal etwas höher.' },
  strides: { name: 'Steigerungsläufe', cue: 'Werde locker immer schneller und geh dann zurück.' },
  easyJog: { name: 'Lockeres Traben', cue: 'So langsam, dass du in ganzen Sätzen reden kannst.' },
  recoveryWalk: { name: 'Gehen', cue: 'Lass die Arme schwingen und den Atem ruhiger werden.' },
  legShakeOut: {
    name: 'Beine ausschütteln',
    cue: 'Leg dich auf den Rücken und schüttle beide Beine locker aus.',
  },
  foamRollCalves: { name: 'Faszienrolle: Waden', cue: 'Rolle langsam vom Knöchel bis kurz unters Knie.' },
  foamRollQuads: {
    name: 'Faszienrolle: Oberschenkel vorn',
    cue: 'Stütz dich auf die Unterarme und stoppe vor der Kniescheibe.',
  },
  foamRollGlutes: {
    name: 'Faszienrolle: Gesäß',
    cue: 'Setz dich auf die Rolle und verlagere das Gewicht auf eine Seite.',
  },
  foamRollUpperBack: {
    name: 'Faszienrolle: oberer Rücken',
    cue: 'Stütze den Kopf und bleib oberhalb der unteren Rippen.',
  },
  legsUpWall: { name: 'Beine an die Wand', cue: 'Das Gesäß nah an der Wand, die Arme liegen entspannt.' },
  bellyBreathing: { name: 'Bauchatmung', cue: 'Atme vier Sekunden durch die Nase ein und sechs aus.' },
  squat: { name: 'Kniebeuge', cue: 'Fersen am Boden, die Knie zeigen in Richtung der Zehen.' },
  gobletSquat: {
    name: 'Goblet-Kniebeuge',
    cue: 'Halte das Gewicht vor der Brust und setz dich zwischen die Fersen.',
  },
  backSquat: {
    name: 'Langhantel-Kniebeuge',
    cue: 'Spanne vor jeder Wiederholung den Rumpf an und lass dich sichern.',
  },
  reverseLunge: {
    name: 'Ausfallschritt rückwärts',
    cue: 'Geh einen Schritt zurück und drück dich über den vorderen Fuß hoch.',
  },
  splitSquat: {
    name: 'Bulgarische Kniebeuge',
    cue: 'Der hintere Fuß liegt auf einer Bank. Senke dich gerade ab.',
  },
  romanianDeadlift: {
    name: 'Rumänisches Kreuzheben',
    cue: 'Schieb die Hüfte zurück und führe das Gewicht nah an den Beinen.',
  },
  gluteBridge: {
    name: 'Beckenheben',
    cue: 'Hebe das Becken, bis Knie, Hüfte und Schultern eine Linie bilden.',
  },
  nordicCurl: {
    name: 'Nordic Hamstring Curl',
    cue: 'Fixiere die Fersen und senke dich so langsam wie möglich ab.',
  },
  calfRaise: { name: 'Wadenheben', cue: 'Geh ganz hoch und senke dich in drei Sekunden ab.' },
  pushUp: { name: 'Liegestütz', cue: 'Eine gerade Linie vom Kopf bis zu den Fersen.' },
  pullUp: { name: 'Klimmzug', cue: 'Starte mit gestreckten Armen und zieh dich ohne Schwung hoch.' },
  dumbbellRow: { name: 'Kurzhantelrudern', cue: 'Gerader Rücken, der Ellbogen zieht zur Hüfte.' },
  shoulderPress: { name: 'Schulterdrücken', cue: 'Drück über den Kopf, ohne ins Hohlkreuz zu gehen.' },
  plank: { name: 'Unterarmstütz', cue: 'Spanne Bauch und Gesäß an und atme weiter.' },
  sidePlank: { name: 'Seitstütz', cue: 'Der Ellbogen ist unter der Schulter, die Hüfte bleibt oben.' },
  deadBug: { name: 'Käfer', cue: 'Senke Arm und Gegenbein ab, der Rücken bleibt am Boden.' },
  hamstringStretch: {
    name: 'Beinrückseite dehnen',
    cue: 'Stell die Ferse vor und neige dich mit langem Rücken nach vorn.',
  },
  quadStretch: { name: 'Oberschenkel vorn dehnen', cue: 'Ferse zum Gesäß, die Knie bleiben zusammen.' },
  calfStretch: { name: 'Wade dehnen', cue: 'Stütz dich an die Wand und drück die hintere Ferse zum Boden.' },
  hipFlexorStretch: {
    name: 'Hüftbeuger dehnen',
    cue: 'Richte im Einbeinkniestand das Becken auf und schieb es sanft vor.',
  },
  figureFourStretch: { name: 'Gesäß dehnen', cue: 'Leg den Knöchel aufs Knie und zieh beide Beine zu dir.' },
  butterflyStretch: {
    name: 'Schmetterling',
    cue: 'Fußsohlen zusammen, aufrecht sitzen, die Knie sinken lassen.',
  },
  chestStretch: {
    name: 'Brust dehnen am Türrahmen',
    cue: 'Leg den Unterarm an den Rahmen und dreh dich sanft weg.',
  },
  shoulderStretch: { name: 'Schulter dehnen', cue: 'Zieh den Arm vor die Brust, die Schulter bleibt tief.' },
  neckStretch: { name: 'Nacken dehnen', cue: 'Neige das Ohr zur Schulter, ohne zu ziehen.' },
  spinalTwist: {
    name: 'Drehung im Liegen',
    cue: 'Die Knie sinken zur Seite, beide Schultern bleiben am Boden.',
  },
  catCow: { name: 'Katze und Kuh', cue: 'Runde und strecke den Rücken im Rhythmus deines Atems.' },
  childPose: { name: 'Kindhaltung', cue: 'Setz dich auf die Fersen und streck die Arme weit nach vorn.' },
  ankleCircles: { name: 'Fußkreisen', cue: 'Zeichne langsame, große Kreise in beide Richtungen.' },
  bandAnkleEversion: {
    name: 'Fuß nach außen mit Band',
    cue: 'Führe den Fuß nach außen, das Knie bleibt ruhig.',
  },
  singleLegBalance: { name: 'Einbeinstand', cue: 'Das Knie ist leicht gebeugt, ein Halt in Reichweite.' },
  quadSet: { name: 'Oberschenkel anspannen', cue: 'Drück die Kniekehle fünf Sekunden lang in ein Handtuch.' },
  straightLegRaise: {
    name: 'Gestrecktes Bein heben',
    cue: 'Spanne erst den Oberschenkel an und hebe dann langsam.',
  },
  heelSlide: { name: 'Fersenschleifen', cue: 'Zieh die Ferse nur so weit heran, wie es angenehm ist.' },
  clamshell: { name: 'Muschel', cue: 'Füße zusammen, das obere Knie öffnen, ohne nach hinten zu kippen.' },
  bandExternalRotation: {
    name: 'Außenrotation mit Band',
    cue: 'Der Ellbogen bleibt am Körper, der Unterarm dreht nach außen.',
  },
  wallSlide: {
    name: 'Wandgleiten',
    cue: 'Schieb die Unterarme an der Wand hoch, die Schultern bleiben tief.',
  },
  packKit: { name: 'Tasche packen', cue: 'Schuhe, beide Trikots und etwas Warmes für danach.' },
  fillWaterBottle: { name: 'Trinkflasche füllen', cue: 'Stell sie mit einem Snack neben deine Tasche.' },
  checkMeetingPoint: { name: 'Treffpunkt prüfen', cue: 'Kläre, wann du da sein musst und wie du hinkommst.' },
  earlyNight: { name: 'Früh schlafen gehen', cue: 'Leg das Handy eine halbe Stunde vorher weg.' },
  watchVideo: { name: 'Wettkampfvideo ansehen', cue: 'Verfolge deine eigene Position von Anfang bis Ende.' },
  noteStrengths: { name: 'Zwei gelungene Dinge notieren', cue: 'Nenne die Situation, nicht nur das Gefühl.' },
  setGoal: { name: 'Ein Ziel für nächste Woche setzen', cue: 'Wähle etwas, das du selbst üben kannst.' },
};

export const templates: TemplateTexts = {
  bodyweightCircuit: {
    title: 'Zirkel ohne Geräte',
    description: 'Wärm dich zuerst fünf Minuten auf. Saubere Bewegung zählt mehr als Tempo.',
  },
  speedTests: {
    title: 'Sprint- und Sprungtests',
    description:
      'Wärm dich gut auf und lass jemanden stoppen und messen. Mach pro Test drei Versuche mit voller Pause und trag den besten ein.',
  },
  easyRun: {
    title: 'Lockere 5 km',
    description: 'Lauf in einem Tempo, bei dem du dich unterhalten könntest.',
  },
  trackIntervals: {
    title: '4 × 400 m Intervalle',
    description: 'Lauf dich vorher zehn Minuten ein. Versuche, jedes Intervall gleich schnell zu laufen.',
  },
  shortIntervals: {
    title: '10 × 30 s schnell',
    description: 'Lauf dich vorher zehn Minuten ein. Lauf schnell, aber locker, und geh in den Pausen.',
  },
  afterMatch: {
    title: 'Nach dem Spiel',
    description:
      'Beginne bald nach dem Ende und trink dabei etwas. Sag uns danach, wie stark dein Muskelkater ist.',
  },
  foamRolling: {
    title: 'Erholung mit der Faszienrolle',
    description: 'Rolle langsam und lass Gelenke, Prellungen und schmerzende Stellen aus.',
  },
  legsAndCore: {
    title: 'Beine und Rumpf',
    description:
      'Wähle ein Gewicht, mit dem du noch zwei saubere Wiederholungen schaffen würdest, und trag ein, was du wirklich gehoben hast.',
  },
  upperBody: {
    title: 'Oberkörper',
    description: 'Senke langsam ab und beende den Satz, sobald die Ausführung unsauber wird.',
  },
  homeStrength: {
    title: 'Kraft zu Hause',
    description: 'Du brauchst nur eine Matte. Bewege dich langsam und im vollen Umfang.',
  },
  hipsAndHamstrings: {
    title: 'Hüfte und Beinrückseite',
    description: 'Geh in jede Dehnung, bis du ein leichtes Ziehen spürst. Wippe nicht.',
  },
  backAndShoulders: {
    title: 'Rücken und Schultern',
    description: 'Atme ruhig und lass mit jedem Ausatmen etwas mehr los.',
  },
  ankleStability: {
    title: 'Stabiles Sprunggelenk',
    description:
      'Halte dich an die Vorgaben deiner Physiotherapie, wo sie von diesem Plan abweichen. Hör auf, wenn Schmerz oder Schwellung zunehmen.',
  },
  kneeBasics: {
    title: 'Grundübungen fürs Knie',
    description:
      'Halte dich an die Vorgaben deiner Physiotherapie und mach nur freigegebene Übungen. Hör auf, wenn Schmerz oder Schwellung zunehmen.',
  },
  competitionChecklist: {
    title: 'Bereit für den Spieltag',
    description: 'Hake diese Punkte am Vorabend ab.',
  },
  videoReview: {
    title: 'Videoanalyse',
    description: 'Schreib dein Ziel in die Notiz, damit wir im Training darüber sprechen können.',
  },
};
