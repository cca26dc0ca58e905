import type { territories as french } from "@/locales/fr/territories";

export const territories: typeof french = {
  title: "Territory",
  roles: {
    viewer: "Viewer",
    editor: "Editor",
    guest: "Guest",
    guestOnDate: "Guest on {{date}}",
  },
  types: { boundary: "Boundary", drive: "Drive", poi: "Point" },
  categories: {
    stand: "Stand",
    feeder: "Feeder",
    hide: "Hide",
    animal: "Animal",
    habitat: "Habitat",
    other: "Other",
  },
  numberedStand: "Stand {{number}}",
  driveCount_one: "{{count}}\u00a0drive",
  driveCount_other: "{{count}}\u00a0drives",
  pointCount_one: "{{number}}\u00a0point",
  pointCount_other: "{{number}}\u00a0points",
  noFeature: "Nothing drawn yet",
  actions: {
    create: "New territory",
    import: "Import a file",
    export: "Export",
    rename: "Rename",
    openMap: "Open the map",
  },
  list: {
    title: "Territories",
    owned: "Mine",
    shared: "Shared with me",
    offline: "Offline",
    notShared: "Not shared",
    shareCount_one: "{{count}} share",
    shareCount_other: "{{count}} shares",
    empty: {
      title: "Map your territory",
      message:
        "Draw its boundary, drives and stands, or import a GPX, KML or GeoJSON file.",
    },
  },
  picker: {
    title: "Choose a territory",
    none: "No territory",
    manage: "Manage territories",
    empty: {
      title: "No territory to choose",
      message:
        "Create one from the Map tab, or ask a friend to let you edit theirs.",
    },
  },
  form: {
    name: "Territory name",
    create: "Create territory",
  },
  map: {
    availableOffline: "Available offline",
    sentinel: "Sentinel",
    details: "Details",
    create: "Create",
    import: "Import",
    firstStep: "Find your ground on the map, then tap “Boundary” to draw it.",
    resumeDrawing: "Resume your drawing",
  },
  drawing: {
    titles: { boundary: "New boundary", drive: "New drive", poi: "New point" },
    hints: {
      trace: "Tap the map to draw",
      edit: "Hold a point to move it",
      zoom: "Zoom in to see every point",
      point: "Tap the map to place the point",
    },
    vertexCount_one: "{{number}} point",
    vertexCount_other: "{{number}} points",
    perimeter: "perimeter {{distance}}",
    vertex: "Point {{number}}",
    midpoint: "Insert a point after point {{number}}",
    undo: "Undo",
    addVertex: "Point here",
    moveVertex: "Move here",
    deleteVertex: "Delete point",
    rings: {
      action: "Parts",
      title: "Parts and excluded areas",
      addPart: "Add a part",
      addPartHint: "A piece of land apart from the rest",
      addHole: "Add an excluded area",
      addHoleHint: "It is subtracted from the area",
      deletePart: "Delete this part",
      deleteHole: "Delete this excluded area",
      deleteHint: "The one with the orange point",
    },
    errorPosition: "Drawing error",
    discard: {
      title: "Discard this drawing?",
      message: "What is not saved will be lost.",
      action: "Discard",
      keep: "Keep drawing",
    },
  },
  editor: {
    name: "Name",
    category: "Category",
    standNumber: "Stand no.",
    invalidStandNumber: "From 1 to {{maxNumber}}.",
    notes: "Notes",
    editShape: "Reshape",
    movePoint: "Move",
    unsaved: "These changes are not saved yet.",
    discardChanges: "Discard them",
    deleted: "This item has just been deleted. Saving will restore it.",
    delete: {
      title: "Delete “{{name}}”?",
      message: "This item will disappear from the map for everyone.",
    },
  },
  features: {
    title: "Map items",
    search: "Search map items",
    count: "{{number}} on the map",
    showOnMap: "Show {{name}} on the map",
    empty: {
      title: "Nothing on this map",
      message:
        "The boundaries, drives and points drawn on the map will appear here.",
    },
    noMatch: {
      title: "No item found",
      message: "Try another name, a category or a stand number.",
    },
  },
  access: {
    viewer: "You can view this territory, but not edit it.",
    editor: "You can edit this territory and organise a hunt on it.",
    guest: "You see this territory as a guest, until the hunt ends.",
  },
  sharing: {
    title: "Sharing",
    addHunters: "Share with hunters",
    addGroup: "Share with a group",
    suspended: "Suspended: anyone can join this group",
    viewer: {
      action: "Make viewer",
      description: "Sees the map but cannot edit it",
    },
    editor: {
      action: "Make editor",
      description: "Draws, edits and organises hunts",
    },
    revoke: {
      action: "Remove access",
      confirm: "Remove",
      title: "Remove access for {{name}}?",
      message:
        "An active link, another share or an invitation to a hunt can still give access.",
    },
  },
  link: {
    title: "Share link",
    description:
      "Any hunter who opens the link becomes a viewer of the territory. It is valid for 7 days.",
    active: "Link active until {{date}}",
    create: "Create a link",
    send: "Send the link",
    pendingCreation: "The link will work once this phone has sent it.",
    pendingRevocation:
      "The old link works until this phone has sent its revocation.",
    message:
      "Here is the territory “{{name}}” on Layon: {{url}}\n\nIf the link does not open, copy this message, then tap “Paste a link” in the Map tab’s list of territories.",
    revoke: {
      action: "Revoke",
      title: "Revoke this link?",
      message:
        "Nobody will be able to use it. Those who already opened it keep their access.",
    },
  },
  linkEntry: {
    title: "Paste a link",
    hint: "Has someone sent you a territory? Copy the link, or the whole message, and paste it here.",
    invalid: "This text has no complete Layon link.",
    submit: "Open the territory",
  },
  landing: {
    title: "Shared territory",
    signIn: "Sign in to open this territory.",
    offlineTitle: "This link needs a connection",
    refusedTitle: "This link does not work",
    offlineMessage:
      "Stay on this screen: the territory will open once you are back online.",
  },
  delete: {
    action: "Delete territory",
    title: "Delete “{{name}}”?",
    message:
      "Its boundaries, drives and points will be erased for everyone, and its hunts will have no map.",
    confirm: "Delete",
  },
  leave: {
    action: "Leave territory",
    title: "Leave “{{name}}”?",
    message:
      "It will be removed from this phone, unless a group or a hunt gives you access.",
    confirm: "Leave",
  },
  outbox: {
    createTerritory: "New territory",
    renameTerritory: "Territory name",
    deleteTerritory: "Territory deletion",
    leaveTerritory: "Leaving a territory",
    saveShare: "Territory share",
    saveLink: "Share link",
    saveFeature: "Map item",
    saveFeatureBatch: "Imported map items",
  },
  errors: {
    territory_not_found:
      "This territory was deleted, or you no longer have access to it.",
    territory_read_only: "You are not allowed to edit this territory.",
    territory_not_owned: "Only the territory’s owner can do this.",
    too_many_territories: "You have reached the limit of 100 territories.",
    too_many_features: "A territory cannot have more than 5,000 items.",
    too_many_shares: "A territory cannot have more than 200 shares.",
    share_exists: "This group already has access to the territory.",
    share_group_open:
      "Anyone can join this group. Choose one that requires approval.",
    share_group_not_joined: "You are no longer a member of this group.",
    link_not_found:
      "It is incomplete, or its territory no longer exists. Ask for a new link.",
    link_expired: "It expired after 7 days. Ask for a new link.",
    link_revoked: "The territory’s owner revoked it. Ask for a new link.",
    invalid_coordinates: "A point is outside the map.",
    too_few_vertices: "A shape needs at least 3 points.",
    too_many_vertices: "A shape cannot have more than 10,000 points.",
    self_intersection: "The outline crosses itself. Move or delete a point.",
    zero_area: "This shape has no area: its points are in a line.",
    hole_outside: "An excluded area must stay inside the outline.",
    position_missing: "Place the point on the map first.",
  },
};
