/**
 * All wording of the ABC questionnaire. The scale (Powell and Myers 1995) is copyrighted; these
 * prompts are an adaptation that covers its 16 topics in order. A licence holder can replace them.
 */
export const abcPrompts = {
    stem: 'How sure are you that you would stay steady while…',
    guidance: 'Imagine any activity that you do not do. Answer as if using your usual aid.',
    minimumLabel: 'Not at all',
    maximumLabel: 'Completely',
    items: [
        { prompt: 'moving from room to room at home?', topic: 'Walking at home' },
        { prompt: 'taking the stairs?', topic: 'Stairs' },
        { prompt: 'lifting something off the floor?', topic: 'Picking up from the floor' },
        { prompt: 'taking something from a shelf at eye height?', topic: 'Reaching at eye level' },
        { prompt: 'stretching overhead on your toes?', topic: 'Reaching on tiptoe' },
        {
            prompt: 'reaching for something while standing on a chair?',
            topic: 'Standing on a chair',
        },
        { prompt: 'cleaning the floor with a broom?', topic: 'Sweeping' },
        { prompt: 'going from your door to a parked car?', topic: 'Walking to a car' },
        { prompt: 'climbing into a car, or out of one?', topic: 'Getting in or out of a car' },
        { prompt: 'crossing a car park on foot?', topic: 'Crossing a car park' },
        { prompt: 'going along a sloping ramp?', topic: 'Ramp' },
        { prompt: 'making your way through a busy shopping centre?', topic: 'Crowded mall' },
        { prompt: 'being jostled in a crowd?', topic: 'Being bumped' },
        { prompt: 'using an escalator with a hand on the rail?', topic: 'Escalator with the rail' },
        { prompt: 'using an escalator with your hands full?', topic: 'Escalator without the rail' },
        { prompt: 'walking on a pavement covered in ice?', topic: 'Icy pavement' },
    ],
} as const;
