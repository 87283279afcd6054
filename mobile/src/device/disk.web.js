// Per tab, so that a shared computer keeps nothing and two tabs can be two people.
export default window.sessionStorage;
