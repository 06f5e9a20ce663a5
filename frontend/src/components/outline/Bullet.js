import { View } from "react-native";

/** Sits beside the first line of a point whose text has a field's padding. */
const Bullet = () => <View className="mr-3 mt-5 h-1.5 w-1.5 rounded-full bg-danger" />;

export default Bullet;
