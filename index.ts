import "./contexts/install";
import "expo-router/entry";
