export { default as keyValues } from '@react-native-async-storage/async-storage';
