const breathing = {
  general: {
    1: "You only have to stay with this breath.",
    2: "Nothing needs deciding right now.",
    3: "Let your shoulders drop a little.",
    4: "You can feel an urge without following it.",
    5: "Notice where you feel tense. It can stay there.",
    6: "Let the out-breath be slow, like cooling soup.",
    7: "If your mind wanders, the next breath is a way back.",
    8: "Unclench your jaw. Let your hands go soft.",
    9: "Feel whatever is holding you up.",
    10: "An urge moves like weather. You can watch it.",
    11: "Breathe only as deeply as is comfortable.",
    12: "It can be hard and you can still be here.",
    13: "Talk to yourself the way you would to a friend.",
    14: "This pause is already yours.",
  },
  smoking: {
    1: "You can have the break without the cigarette.",
    2: "Wanting to smoke is a feeling. It isn't an order.",
  },
  vaping: {
    1: "Your hands can rest for a moment.",
    2: "Reaching for it is quick. This part gets to be slow.",
  },
  no_contact: {
    1: "You can miss someone and still stay here.",
    2: "Whatever you want to say can wait a few breaths.",
  },
  other: {
    1: "There's room between wanting and doing. This is it.",
    2: "You noticed the pull. That's the part you can practice.",
  },
};

const resisted = {
  first: {
    1: { title: "You let that one pass.", body: "It's the first in your count. Now you know how it can go." },
    2: { title: "That makes one.", body: "You had an urge, and you made a choice of your own." },
  },
  firstSinceSlip: {
    1: { title: "The first since your new start.", body: "You came back, and you let this one pass." },
    2: { title: "You still know how.", body: "That's the first urge you've let pass since starting again." },
  },
  total: {
    1: { title: "That makes {{resistedCount}}.", body: "Each one was a choice, made one at a time." },
    2: { title: "You've done this {{resistedCount}} times.", body: "This one counts as much as the first." },
  },
  busyDay: {
    1: { title: "You've let {{resistedTodayCount}} pass today.", body: "That takes effort. Go easy on yourself." },
    2: { title: "You met this one too.", body: "That makes {{resistedTodayCount}} you've let pass today." },
    3: { title: "A day of small choices.", body: "It makes sense if you're tired." },
    4: { title: "One at a time, still.", body: "{{resistedTodayCount}} so far today. Take a moment." },
  },
  lateNight: {
    1: { title: "You let it pass, even this late.", body: "Nothing else needs doing tonight." },
    2: { title: "A quiet choice in the night.", body: "It counts, whether or not anyone saw it." },
    3: { title: "Nights can be the hard part.", body: "You got through this piece of it. Rest if you can." },
  },
  smoking: {
    1: { title: "That one stayed unlit.", body: "You wanted it, and you chose something else." },
    2: { title: "You didn't smoke that one.", body: "The wanting may linger. The choice is made." },
    3: { title: "A break without the smoke.", body: "You're finding out what those are like." },
    4: { title: "The urge asked. You answered.", body: "Whatever helped is worth remembering." },
    5: { title: "You went without that cigarette.", body: "That's all this moment asked of you." },
  },
  vaping: {
    1: { title: "You didn't reach for it.", body: "Something automatic just became a choice." },
    2: { title: "You went without that one.", body: "The wanting may linger. The choice is made." },
    3: { title: "You caught that one.", body: "They can be quick, and you noticed in time." },
    4: { title: "A moment without the vape.", body: "You're finding out what those are like." },
    5: { title: "You made some room.", body: "Whatever helped is worth remembering." },
  },
  no_contact: {
    1: { title: "You kept your space.", body: "You can miss someone and still choose this." },
    2: { title: "It stayed unsent.", body: "What you feel is real without being delivered." },
    3: { title: "You stayed with yourself.", body: "That can ache. Be gentle for a while." },
    4: { title: "You let the quiet be.", body: "It may not feel good yet. It was still your choice." },
    5: { title: "You didn't reach out.", body: "Some of that care can go to you instead." },
  },
  other: {
    1: { title: "You felt it and didn't follow.", body: "That's all this moment asked of you." },
    2: { title: "You chose, this time.", body: "The wanting may linger. The choice is made." },
    3: { title: "You gave it room.", body: "An urge can be loud and still not decide." },
    4: { title: "You waited that one out.", body: "Whatever helped is worth remembering." },
    5: { title: "You took the other path.", body: "Now you've seen a little more of it." },
  },
};

const gaveIn = {
  afterDays: {
    1: { title: "Those {{streakDays}} days still count.", body: "The next choice is a new one." },
    2: { title: "Your {{streakDays}} days of practice stand.", body: "You can carry on from the very next urge." },
  },
  followUp: {
    1: { title: "Thank you for coming back to it.", body: "Note what made that one hard, if you like." },
    2: { title: "You paused first. That happened too.", body: "The next choice is a new one." },
  },
  firstHour: {
    1: { title: "The start is often the hardest part.", body: "When an urge comes, try one slow breath." },
    2: { title: "You've only just begun.", body: "There's no need to wait for tomorrow to go on." },
  },
  busyDay: {
    1: { title: "A heavy day.", body: "Noticing is enough for now." },
    2: { title: "Some days are like this.", body: "Think only as far as the next hour." },
    3: { title: "You're still checking in.", body: "See if there's one thing you can take off today's list." },
    4: { title: "Today is asking a lot.", body: "Food, water or rest: is one of them missing?" },
    5: { title: "You're welcome here every time.", body: "Next time, one breath first is plenty." },
    6: { title: "Today isn't the whole story.", body: "It may help to tell someone how it's going." },
  },
  lateNight: {
    1: { title: "It's late, and that was hard.", body: "Rest if you can. Thinking can wait for daylight." },
    2: { title: "Things weigh more at night.", body: "Put the phone down for a bit and get comfortable." },
    3: { title: "Tonight needs no verdict.", body: "A glass of water and somewhere soft is enough." },
  },
  smoking: {
    1: { title: "It happened, and you're here.", body: "If there are more nearby, put them out of reach." },
    2: { title: "You're still someone who's quitting.", body: "Step away from where you smoked." },
    3: { title: "That one doesn't decide the next.", body: "Rinse your mouth and change rooms." },
    4: { title: "That was a hard moment.", body: "Note what came just before. It's useful to know." },
    5: { title: "Your reasons haven't changed.", body: "Pick one thing to do with your hands next time." },
  },
  vaping: {
    1: { title: "It happened, and you're here.", body: "Put the vape somewhere you'd have to get up for." },
    2: { title: "It can happen so quickly.", body: "Next time, try one breath before you reach." },
    3: { title: "That one doesn't decide the next.", body: "Have a sip of water and change rooms." },
    4: { title: "You're still someone who's quitting.", body: "Note what came just before. It's useful to know." },
    5: { title: "Your reasons haven't changed.", body: "Keep gum or a pen where the vape usually is." },
  },
  no_contact: {
    1: { title: "Missing someone makes sense.", body: "What do you need now?" },
    2: { title: "Reaching out is a human thing.", body: "You don't have to follow it up or explain it." },
    3: { title: "You can step back again.", body: "Set the phone face down for a little while." },
    4: { title: "That came from a tender place.", body: "Think of one person who is easy to be around." },
    5: { title: "Your space is still yours.", body: "You don't have to watch for a reply." },
  },
  other: {
    1: { title: "It happened, and you're here.", body: "Do one small, kind thing for yourself next." },
    2: { title: "That one doesn't decide the next.", body: "A change of room can mark the end of it." },
    3: { title: "That was a hard moment.", body: "Note what came just before. It's useful to know." },
    4: { title: "Change is rarely a straight line.", body: "Pick one thing to try when it comes again." },
    5: { title: "Your reasons haven't changed.", body: "See if you can put it one step further away." },
  },
};

const undecided = {
  lateNight: {
    1: { title: "Nothing needs an answer tonight.", body: "Things can feel more urgent at night." },
    2: { title: "It's late. Go gently.", body: "Being tired can make an urge louder." },
    3: { title: "Just this part of the night.", body: "A few minutes is far enough to look." },
  },
  smoking: {
    1: { title: "No need to decide yet.", body: "Let's give it a little more room." },
    2: { title: "It's still unlit.", body: "You can leave it that way a few minutes longer." },
    3: { title: "Not now is an answer too.", body: "It doesn't have to be about forever." },
    4: { title: "This one is staying a while.", body: "Some do. You can want a cigarette and wait." },
    5: { title: "You're still in the pause.", body: "Maybe it's a break you need. Take one." },
  },
  vaping: {
    1: { title: "No need to decide yet.", body: "Let's give it a little more room." },
    2: { title: "You're still choosing.", body: "You can take a few minutes longer." },
    3: { title: "Not now is an answer too.", body: "It doesn't have to be about the whole day." },
    4: { title: "This one is hanging around.", body: "Some do. Your hands might like a job." },
    5: { title: "You're off autopilot.", body: "Whatever comes next, you get to choose it." },
  },
  no_contact: {
    1: { title: "No need to decide yet.", body: "Let's give it a little more room." },
    2: { title: "The words can go somewhere else.", body: "You can write them here without sending them." },
    3: { title: "You can feel both things.", body: "Wanting to reach out, and wanting your space." },
    4: { title: "This one is still unsent.", body: "You can leave it that way a few minutes longer." },
    5: { title: "What are you hoping for?", body: "Comfort, an answer, company? There may be another way to it." },
  },
  other: {
    1: { title: "No need to decide yet.", body: "Let's give it a little more room." },
    2: { title: "Not now is an answer too.", body: "It doesn't have to be about forever." },
    3: { title: "This one is staying a while.", body: "Some do. You can want it and wait." },
    4: { title: "You're still in the pause.", body: "The choice hasn't gone anywhere." },
    5: { title: "What's underneath it?", body: "Tired, tense, lonely, bored? That may need you first." },
  },
};

/** Ideas 1 to 7 suit any hour. Ideas 8 to 10 are for daytime. */
const ideas = {
  smoking: {
    1: "Sip a glass of water, slowly.",
    2: "Give your hands something: a pen, a coin, a warm mug.",
    3: "Brush your teeth or have a mint.",
    4: "Move to a place where you never smoke.",
    5: "Put on one song and stay for all of it.",
    6: "Stretch your arms up, then roll your shoulders.",
    7: "Name five things you can see and three you can hear.",
    8: "Walk to the corner and back with empty pockets.",
    9: "Tell a friend you're having an urge. One line is enough.",
    10: "Do one small chore, start to finish.",
  },
  vaping: {
    1: "If the vape is near, put it in another room.",
    2: "Sip cool water, through a straw if you have one.",
    3: "Keep your hands busy: doodle, fold, fidget.",
    4: "Chew some gum or have a mint.",
    5: "Play one round of a game that takes both thumbs.",
    6: "Hum along to one whole song.",
    7: "Stand up and shake out your arms.",
    8: "Step outside and find the farthest thing you can see.",
    9: "Tell a friend you're having an urge. One line is enough.",
    10: "Take a short walk with empty pockets.",
  },
  no_contact: {
    1: "Leave your phone in another room for ten minutes.",
    2: "Make one small plan for this week, just for you.",
    3: "Make some tea and hold the mug with both hands.",
    4: "Finish this sentence for yourself: right now I need…",
    5: "Put on a familiar show that is only yours.",
    6: "Wrap up in a blanket, or take a warm shower.",
    7: "Name five things you can see and three you can hear.",
    8: "Walk around the block without your phone.",
    9: "Call a friend and ask about their day.",
    10: "Message a friend instead. One line is enough.",
  },
  other: {
    1: "Move to a different room or a different seat.",
    2: "Sip a glass of water, slowly.",
    3: "Set a timer for ten minutes and decide then.",
    4: "Name five things you can see and three you can hear.",
    5: "Put on one song and stay for all of it.",
    6: "Write down what you're feeling, in three words.",
    7: "Stretch your arms up, then roll your shoulders.",
    8: "Step outside for a few minutes of air.",
    9: "Tell a friend you're having an urge. One line is enough.",
    10: "Do one small chore, start to finish.",
  },
};

const saved = {
  resistedStrong: {
    1: "Saved. That was a strong one, and you let it pass.",
    2: "Saved. It pulled hard, and you stayed.",
    3: "Saved. A strong urge, and still your choice.",
    4: "Saved. That one took a lot. Rest a moment.",
    5: "Saved. Now you know you can meet a strong one.",
  },
  resisted: {
    1: "Saved. That one is behind you.",
    2: "Saved. Take it easy.",
    3: "Saved. One choice at a time.",
    4: "Saved.",
    5: "Saved. Breathing is here if it comes back.",
  },
  gave_in: {
    1: "Saved. Go gently.",
    2: "Saved. Thank you for checking in.",
    3: "Saved. Come back whenever you like.",
    4: "Saved.",
    5: "Saved. Be kind to yourself.",
  },
  undecided: {
    1: "Saved. Take your time.",
    2: "Saved. There's no rush.",
    3: "Saved. Breathing is one tap away.",
    4: "Saved.",
    5: "Saved. You can say later how it went.",
  },
};

/** Keys are the line ids that domain/voice selects. */
export const voice = {
  breathing,
  resisted,
  gave_in: gaveIn,
  undecided,
  ideas,
  saved,
  progress_zero: "You stopped to notice.",
  progress_one: "You've waited out an urge before, and that stands.",
  progress_other: "You've let {{count}} urges pass, and that stands.",
  progressAfterDays_zero: "You stopped to notice.",
  progressAfterDays_one: "So does the time you let an urge pass.",
  progressAfterDays_other: "So do the {{count}} urges you let pass.",
  progressToday: "You also let {{resistedTodayCount}} pass today.",
};
