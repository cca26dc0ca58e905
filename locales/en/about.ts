import type { about as french } from "@/locales/fr/about";

export const about: typeof french = {
  title: "About",
  version: "Version {{version}}",
  contact: "Contact us",
  noMailApp: "No mail app is installed. Write to {{email}}.",
  credits: {
    title: "Credits",
    maps: {
      title: "Maps",
      message:
        "© Mapbox, © OpenStreetMap contributors, © Maxar. Each base map names its source.",
    },
    animals: {
      title: "Animal silhouettes",
      message:
        "Lorc, Delapouite, Caro Asercion, Skoll and the contributors of game-icons.net. CC BY 3.0 licence (creativecommons.org/licenses/by/3.0), recoloured.",
    },
    icons: { title: "Icons", message: "Phosphor Icons. MIT licence." },
    fonts: {
      title: "Fonts",
      message:
        "Bricolage Grotesque, by Mathieu Triay, and Pretendard, by Kil Hyung-jin. SIL Open Font Licence 1.1.",
    },
  },
  rules: {
    title: "Community rules",
    safety: {
      title: "Safety first",
      message:
        "The map shows neither walkers nor hunters with no signal. It never says that a shot is safe.",
    },
    people: {
      title: "Respect people",
      message:
        "No insults, threats, harassment, hate or sexual content. Do not post someone’s picture or address without their consent.",
    },
    animals: {
      title: "Respect the animal",
      message: "No pictures of killing, suffering or cruelty.",
    },
    law: {
      title: "Respect the law",
      message:
        "No poaching, no sale or exchange of firearms or ammunition, and no advertising.",
    },
    children: {
      title: "Protect children",
      message:
        "Any content that exploits, sexualises or endangers a minor is forbidden.",
    },
    moderation: {
      title: "Report abuse",
      message:
        "You can report content and block a hunter. Moderators remove what breaks these rules.",
    },
  },
};
