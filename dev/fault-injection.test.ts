import { createFakeServices } from './fakes/services';

afterEach(() => jest.useRealTimers());

test('a write to a full disk rejects and leaves a partial file', async () => {
    const { documents, faults } = await createFakeServices();
    faults.setState({ isDiskFull: true });

    await expect(documents.writeText('a.csv', '12345678')).rejects.toThrow('No space left');
    expect([documents.getSize('a.csv'), documents.getFreeBytes()]).toEqual([4, 0]);
});

test('an offline request never reaches the network', async () => {
    const { network, faults } = await createFakeServices();
    faults.setState({ isOffline: true });

    await expect(network.fetch('http://localhost/', {})).rejects.toThrow();
    expect(network.requests).toEqual([]);
});

test('the offline switch notifies subscribers', async () => {
    const { network, faults } = await createFakeServices();
    const onChange = jest.fn();
    network.subscribe(onChange);

    faults.setState({ isOffline: true });
    faults.setState({ isOffline: false });

    expect(onChange.mock.calls).toEqual([[false], [true]]);
});

test('a stalled sensor delivers nothing', async () => {
    const { sensorSource, faults } = await createFakeServices();
    jest.useFakeTimers();
    const onSample = jest.fn();
    const unsubscribe = sensorSource.subscribe(100, onSample);

    jest.advanceTimersByTime(100);
    faults.setState({ isSensorStalled: true });
    jest.advanceTimersByTime(1000);
    unsubscribe();

    expect(onSample).toHaveBeenCalledTimes(10);
});
