export const groups = {
  memberCount_one: "{{count}} membre",
  memberCount_other: "{{count}} membres",
  picker: {
    title: "Choisir un groupe",
    approvalOnly:
      "Seuls les groupes sur demande sont proposés : n’importe qui peut rejoindre un groupe ouvert.",
    empty: {
      title: "Aucun groupe à proposer",
      message: "Créez ou rejoignez un groupe dans l’onglet Groupes.",
    },
  },
};
