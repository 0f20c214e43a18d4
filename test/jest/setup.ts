import "@/lib/i18n";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 5_000 });

beforeEach(() => AsyncStorage.clear());
