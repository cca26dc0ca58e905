import type { rosters as french } from "@/locales/fr/rosters";

export const rosters: typeof french = {
  roles: {
    shooter: "Standing gun",
    beater: "Beater",
    dog_handler: "Dog handler",
    companion: "Companion",
  },
  attendance: {
    present: "Present",
    absent: "Absent",
    unknown: "Not checked",
  },
  counts: {
    shooters_one: "{{count}} gun",
    shooters_other: "{{count}} guns",
    beaters_one: "{{count}} beater",
    beaters_other: "{{count}} beaters",
    companions_one: "{{count}} companion",
    companions_other: "{{count}} companions",
    assignedStands_one: "{{count}} stand assigned",
    assignedStands_other: "{{count}} stands assigned",
    drives_one: "{{count}} drive",
    drives_other: "{{count}} drives",
  },
  unsent: {
    pending: "not sent yet",
    failed: "sending failed",
  },
  search: "Search for a person",
  rollCall: {
    title: "Roll call and roles",
    hint: "Attendance, licences, people without the app",
    instructions:
      "Tick the licence once checked, then attendance. Tap a name to change the role.",
    figures: {
      present_one: "present",
      present_other: "present",
      unknown_one: "to check",
      unknown_other: "to check",
      absent_one: "absent",
      absent_other: "absent",
    },
    noMatch: {
      title: "Nobody by that name",
      message: "Try the first or last name alone.",
    },
    role: "Role",
    withoutApp: "no app",
    notAccepted: "invitation not accepted",
    licenceChecked: "Licence checked",
    licenceHint: "Valid this season, with insurance",
    licenceLabel: "Licence checked, {{name}}",
    presentLabel: "Present, {{name}}",
    done: "Done",
  },
  absences: {
    action: "Mark the others absent",
    title_one: "Mark {{count}} person absent?",
    title_other: "Mark {{count}} people absent?",
    message:
      "An absent person is no longer counted in live mode. Check that nobody is already in the field.",
    confirm: "Confirm",
  },
  guest: {
    add: "Add a person",
    title: "Person without the app",
    name: "Full name",
    explanation:
      "This person is counted and can be given a stand, but does not appear on the map.",
    submit: "Add",
    remove: "Remove",
    removeTitle: "Remove {{name}}?",
    removeMessage:
      "This person will no longer be counted, and their stands will be released.",
  },
  briefing: {
    title: "Briefing",
    hint: "Meeting point, safety, horn code",
    fields: {
      meetingPoint: "Meeting point",
      instructions: "Safety and shooting",
      hornCode: "Horn code",
    },
    placeholders: {
      meetingPoint: "E.g. the Grand Bois cabin",
      instructions: "Permitted game, clothing, rules for shooting and moving…",
      hornCode: "Start and end of a drive, game, accident…",
    },
    meetingPointLine: "Meeting point: {{meetingPoint}}",
    emptyTitle: "No briefing yet",
    emptyMessage:
      "The meeting point, instructions and horn code will be readable here, even offline.",
    write: "Write the briefing",
    editWarning:
      "After a change, everyone must confirm again that they have read it.",
    pending: "This briefing has not been sent yet. Read it aloud.",
    toRead: "To read",
    readBy: "Read by {{readCount}} of {{readerCount}}",
    statuses: {
      read: "Read",
      outdated: "To reread",
      unread: "Not read",
    },
    acknowledge: "I have read the briefing",
    acknowledged: "You have read the briefing",
    changed: "The briefing has changed since you read it.",
  },
  plan: {
    title: "Stand plan",
    hint: "By hand or by a random draw",
    assign: "Assign this stand",
    release: "Release the stand",
    swap: "Swap with their stand {{number}}",
    move: "Move from stand {{number}}",
    noCandidate: {
      title: "Nobody matches",
      message: "Absent people are not listed.",
    },
    manualHint: "The draw keeps the stands assigned by hand.",
    showAll: "Show the territory’s other stands",
    locations: {
      elsewhere: "outside this drive",
      unmapped: "not on the map",
    },
    draw: "Draw lots",
    draft: "Draft",
    draftHint: "Draft: only you can see it.",
    pending: "This plan has not been sent yet. Announce the stands aloud.",
    unassigned: "Without a stand: {{names}}",
    unassignedCount: "{{shooterCount}} guns without a stand",
    showUnassigned: "Show their names",
    discardMessage: "This drive will return to the last plan sent.",
    noStand: {
      title: "No numbered stand",
      message:
        "Choose a territory for this hunt day, then add numbered stands to it from the map.",
    },
    noPlan: {
      title: "No plan yet",
      message:
        "This drive’s stands will appear once the organiser has sent them.",
    },
  },
  ownStand: {
    title: "Your stand",
    marker: "Your stand, number {{number}}",
    numbers_one: "stand\u00a0{{numbers}}",
    numbers_other: "stands\u00a0{{numbers}}",
  },
  checkIn: {
    action: "At my stand",
    chooseStand: "Which stand are you at?",
    done: "In place",
    doneAt: "In place at {{time}}",
    elsewhere: "At stand {{number}}",
    forPerson: "{{name}} is at their stand",
    progress_one: "{{count}} of {{assignedCount}} in place",
    progress_other: "{{count}} of {{assignedCount}} in place",
  },
  drives: {
    title: "Drive log",
    record: "Log a drive",
    choose: "Drive sounded",
    recordStart: "The start was sounded",
    recordEnd: "The end was sounded",
    soundedAt: "sounded at {{time}}",
    endedAt: "end logged at {{time}}",
    caution:
      "Only the horn counts. Layon logs the time of each signal, and may receive it late.",
    delete: "Delete the drive {{name}} from the log",
    deleteTitle: "Delete this drive from the log?",
    deleteMessage:
      "Its times will disappear for everyone. Its stand plan is kept.",
  },
  live: {
    located_one: "{{count}} located of {{participantCount}} present",
    located_other: "{{count}} located of {{participantCount}} present",
    withoutApp: "no app, no position",
    markedAbsent: "Marked absent at the roll call",
  },
  outbox: {
    saveRosterEntry: "Roll call",
    removeGuest: "Removal of a person",
    saveBriefing: "Briefing",
    acknowledgeBriefing: "Briefing acknowledgement",
    saveStandPlan: "Stand plan",
    saveCheckIn: "Stand check-in",
    saveDriveSession: "Time of a drive",
    deleteDriveSession: "Deletion of a logged drive",
  },
  errors: {
    roster_person_not_found:
      "This person no longer takes part in the hunt day.",
    too_many_drives: "A hunt day has at most 30 drives.",
  },
};
