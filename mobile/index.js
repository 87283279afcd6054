// The system starts background tasks without any screen, so they are defined before the router loads.
import './src/push/background';
import 'expo-router/entry';
