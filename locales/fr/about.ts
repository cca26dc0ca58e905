export const about = {
  title: "À propos",
  version: "Version {{version}}",
  contact: "Nous écrire",
  noMailApp: "Aucune messagerie n’est installée. Écrivez à {{email}}.",
  credits: {
    title: "Crédits",
    maps: {
      title: "Cartes",
      message:
        "© Mapbox, © contributeurs OpenStreetMap, © Maxar. Chaque fond de carte indique sa source.",
    },
    animals: {
      title: "Silhouettes d’animaux",
      message:
        "Lorc, Delapouite, Caro Asercion, Skoll et les contributeurs de game-icons.net. Licence CC BY 3.0 (creativecommons.org/licenses/by/3.0), couleurs adaptées.",
    },
    icons: { title: "Icônes", message: "Phosphor Icons. Licence MIT." },
    fonts: {
      title: "Polices",
      message:
        "Bricolage Grotesque, de Mathieu Triay, et Pretendard, de Kil Hyung-jin. Licence SIL Open Font 1.1.",
    },
  },
  rules: {
    title: "Règles de la communauté",
    safety: {
      title: "La sécurité d’abord",
      message:
        "La carte ne montre ni les promeneurs ni les chasseurs sans réseau. Elle ne dit jamais qu’un tir est sûr.",
    },
    people: {
      title: "Respectez les personnes",
      message:
        "Ni insulte, ni menace, ni harcèlement, ni haine, ni contenu sexuel. Ne publiez pas l’image ou l’adresse d’autrui sans son accord.",
    },
    animals: {
      title: "Respectez l’animal",
      message: "Aucune image de mise à mort, de souffrance ou de maltraitance.",
    },
    law: {
      title: "Respectez la loi",
      message:
        "Ni braconnage, ni vente ou échange d’armes ou de munitions, ni publicité.",
    },
    children: {
      title: "Protégez les mineurs",
      message:
        "Tout contenu qui exploite, sexualise ou met en danger un mineur est interdit.",
    },
    moderation: {
      title: "Signalez les abus",
      message:
        "Vous pouvez signaler un contenu et bloquer un chasseur. Les modérateurs retirent ce qui enfreint ces règles.",
    },
  },
};
