import "react-native-svg";

// phosphor-react-native's source, which the app imports icon by icon, passes this prop.
declare module "react-native-svg" {
  interface SvgProps {
    className?: string;
  }
}
