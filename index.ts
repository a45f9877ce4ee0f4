import "./src/app";
import "expo-router/entry";
