module.exports = {
  projects: ["<rootDir>/server"],
};
