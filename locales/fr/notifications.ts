export const notifications = {
  title: "Notifications",
  open_zero: "Notifications",
  open_one: "Notifications, {{count}} non lue",
  open_other: "Notifications, {{count}} non lues",
  unread: "Non lue",
  markAllRead: "Tout marquer comme lu",
  deletedActor: "Un chasseur",
  empty: {
    title: "Rien de nouveau",
    message:
      "Vos invitations, les demandes et les commentaires arriveront ici.",
    action: "Trouver des chasseurs",
  },
  // Each text follows the actor's name.
  kinds: {
    hunt_invitation: "vous invite à « {{subjectName}} ».",
    hunt_invitation_accepted: "participera à « {{subjectName}} ».",
    hunt_invitation_declined: "ne participera pas à « {{subjectName}} ».",
    hunt_invitation_removed: "a retiré votre invitation à « {{subjectName}} ».",
    hunt_changed: "a modifié « {{subjectName}} ».",
    hunt_cancelled: "a annulé « {{subjectName}} ».",
    hunt_started: "a lancé le direct de « {{subjectName}} ».",
    hunt_request: "demande à participer à « {{subjectName}} ».",
    hunt_request_accepted:
      "a accepté votre participation à « {{subjectName}} ».",
    hunt_request_declined:
      "a décliné votre participation à « {{subjectName}} ».",
    hunt_stand_assigned: "vous a attribué un poste pour « {{subjectName}} ».",
    friend_request: "vous envoie une demande d’ami.",
    friend_request_accepted: "a accepté votre demande d’ami.",
    group_request: "demande à rejoindre « {{subjectName}} ».",
    group_request_accepted:
      "a accepté votre demande pour rejoindre « {{subjectName}} ».",
    territory_shared: "partage le territoire « {{subjectName}} » avec vous.",
    territory_transferred:
      "a quitté Layon : le territoire « {{subjectName}} » est maintenant le vôtre.",
    post_commented: "a commenté votre publication.",
  },
  outbox: { markNotificationsRead: "Notifications lues" },
};
