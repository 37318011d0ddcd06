import type { Spec } from 'home-guide-native/src/NativeRoomScanIOS';
import NativeSystem from 'home-guide-native/src/NativeSystem';
import type { Scanner } from '../../core/capabilities/scanner';
import { ok, refuse } from '../../core/outcome';
import { absolutePath, discard } from './disk';
import { reasonOf } from './errorCode';

const problems = ['cancelled', 'tooHot', 'roomTooLarge', 'lostTracking'] as const;

export function roomPlanScanner(roomPlan: Spec): Scanner {
  return {
    async scan({ coaching, finish, cancel }) {
      if (!(await NativeSystem.askForCamera())) return refuse('cameraDenied');
      // Before iOS 17.4, RoomPlan cannot export to a name that starts with a digit.
      const modelPath = `cache/copies/room-${crypto.randomUUID()}.usdz`;
      try {
        const geometry = await roomPlan.scan(absolutePath(modelPath), coaching, finish, cancel);
        return ok({ geometry, modelPath });
      } catch (error) {
        await discard(absolutePath(modelPath));
        return refuse(reasonOf(error, problems) ?? 'scanFailed');
      }
    },
  };
}
