import {
    Body,
    CorrectLightTravel,
    HelioVector,
    MakeTime,
    Vector,
    type AstroTime,
} from 'astronomy-engine';

import { cubicThrough } from './cubic';
import ORBIT from './plutoOrbit.generated.json';

/**
 * What `GeoVector` gives for Pluto, but from a table. On its first call, the library simulates 80
 * years of the orbit, which would freeze the screen.
 */
export function plutoFromEarth(moment: Date): Vector {
    return CorrectLightTravel((time) => {
        const pluto = plutoFromSun(time);
        const earth = HelioVector(Body.Earth, time);
        return new Vector(pluto.x - earth.x, pluto.y - earth.y, pluto.z - earth.z, time);
    }, MakeTime(moment));
}

function plutoFromSun(time: AstroTime): Vector {
    const steps = (time.ut - ORBIT.firstDay) / ORBIT.stepDays;
    const row = Math.floor(steps);
    const [a, b, c, d] = [row - 1, row, row + 1, row + 2].map((index) => ORBIT.positions[index]);
    if (!a || !b || !c || !d) return HelioVector(Body.Pluto, time);

    const along = (axis: 'x' | 'y' | 'z') =>
        cubicThrough([a[axis], b[axis], c[axis], d[axis]], steps - row);
    return new Vector(along('x'), along('y'), along('z'), time);
}
