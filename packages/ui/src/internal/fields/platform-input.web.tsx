export { TextInput as PlatformInput } from "react-native";
