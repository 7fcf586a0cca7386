export const common = {
  appName: "Leeward",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  continue: "Continue",
  save: "Save",
  saved: "Saved.",
  done: "Done",
  delete: "Delete",
  retry: "Retry",
  undo: "Undo",
  notNow: "Not now",
  unlock: "Unlock",
  breathe: "Breathe",
  goHome: "Go to Home",
  loading: "Loading",
  today: "Today",
  yesterday: "Yesterday",
  date: "Date",
  time: "Time",
  dateAtTime: "{{date}} at {{time}}",
  daysAndHours: "{{days}} d {{hours}} h",
  characterCount: "{{length}}/{{maxLength}}",
};

export const tabs = { index: "Home", log: "Log", weather: "Weather", settings: "Settings" };

export const validation = {
  checkFields: "One of the fields needs another look.",
  kindMissing: "Choose one to begin with.",
  labelBlank: "Give it a name, even one word.",
  tooLong: "There's room for {{max}} characters. Trim it a little to save it.",
  tooHigh: "Enter a number from 0 to 1000.",
  negative: "That's below zero. Enter a number from 0 to 1000.",
  notANumber: "That doesn't read as one number. Try digits only, like 7 or 7.50.",
  tooManyDecimals: "That's a lot of decimal places. Two are enough.",
  future: "That time is in the future. Choose now or earlier.",
  beforeSlip: "That's before your latest new start. Choose a later time, or undo that first.",
  beforeStart: "That's before this streak began. Choose a later time.",
};

export const problems = {
  write: "That didn't save. Your words are still here.",
  action: "That didn't work.",
  diskFull: "Your phone is out of space. Free a little, then retry.",
  read: { title: "That didn't load", body: "Nothing has been changed. Give it another try." },
  discard: {
    title: "Leave without saving?",
    message: "Your latest changes here aren't saved yet.",
    confirmLabel: "Leave",
    cancelLabel: "Stay",
  },
  crash: {
    title: "Leeward hit a snag",
    body: "It's nothing you did. What you saved is still here, and so is breathing.",
  },
  notFound: { title: "There's nothing at this link", body: "It may be old or mistyped. Home is one tap away." },
  database: {
    damaged: {
      title: "Your history can't be read",
      body: "Its file looks damaged. Leeward has left it as it is. You can still breathe.",
    },
    newer_version: {
      title: "Your history is from a newer Leeward",
      body: "Update the app to open it. Nothing has been changed, and you can still breathe.",
    },
    disk_full: {
      title: "Your phone is out of space",
      body: "Free a little, then retry. Nothing has been changed, and you can still breathe.",
    },
    locked: {
      title: "Leeward is open somewhere else",
      body: "Close it there, then retry. Nothing has been changed, and you can still breathe.",
    },
    unknown: { title: "Your history didn't open", body: "Nothing has been changed, and you can still breathe." },
  },
  startOver: "Start over",
  confirmStartOver: {
    title: "Start over?",
    message: "This deletes the history on this phone for good. You can import an export afterwards.",
    confirmLabel: "Delete and start over",
  },
};
