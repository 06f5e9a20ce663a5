import { launch } from "../../actions/launch";
import { disk } from "../mocks/disk";
import { wipeMemory } from "../mocks/memory";

// The app without its screens, for tests that run it hundreds of times.

export const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

/** What a force-quit takes: memory and timers. Clearing fake timers would also turn the clock back. */
export const forgetProcess = () => {
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    wipeMemory();
    disk.revive();
};

/** Kills whatever was running, so that nothing more is saved, and launches on what `disk` holds. */
export const restart = async () => {
    disk.isDead = true;
    await pass();
    forgetProcess();
    await launch();
    await pass();
};

/** Runs `act` after `seed` again and again, killed before its first write, its second, and so on. */
export const killedAtEveryWrite = async ({ seed, act, verify }) => {
    for (let writes = 0; ; writes += 1) {
        disk.rows.clear();
        seed();
        await restart();
        disk.writesLeft = writes;
        act();
        await pass(1000);
        const wasKilled = disk.isDead;
        await restart();
        await verify();
        if (!wasKilled) return expect(writes).toBeGreaterThan(1);
    }
};
