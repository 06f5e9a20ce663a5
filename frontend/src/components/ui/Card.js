import { View } from "react-native";

const Card = ({ className = "", ...props }) => (
    <View className={`rounded-card bg-card p-4 ${className}`} {...props} />
);

export default Card;
