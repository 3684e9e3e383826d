import {createContext, useContext} from 'react';

const ServicesContext = createContext(null);

/** Returns the device services that docs/device-services.md describes. */
export const useServices = () => useContext(ServicesContext);

const ServicesProvider = ({services, children}) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

export default ServicesProvider;
