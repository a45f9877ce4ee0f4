import "./src/platform/phone/plural-rules";
import "./src/app";
import "expo-router/entry";
