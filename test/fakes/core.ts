import { randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { createCore } from "../../src/core";
import { createFakeServices } from "./services";

// Node takes an eleventh listener for a leak, and all the files of a folder that are under way listen to one signal.
setMaxListeners(1000);

/** The whole app without its screens, on a device in memory. Pass `transport` to use the real engine. */
export function createTestCore(overrides = {}) {
  const services = createFakeServices(overrides);
  const core = createCore(services);

  /** Saves a host, with `password` in the keychain if one is given. */
  async function addHost({ password = undefined, ...fields } = {}) {
    const id = randomUUID();
    const credentialId = password && (await core.keychain.addPassword("Password", password)).id;
    const address = { host: "web.test", port: 22, username: "admin" };
    const defaults = { label: "Web", authMethod: "password", keepAliveSec: 30, createdAt: new Date().toISOString() };
    core.store.hosts.put({ id, credentialId, ...address, ...defaults, ...fields });
    return core.store.hosts.get(id);
  }

  /** Saves a snippet, and returns its id. */
  function addSnippet(fields) {
    const defaults = { name: "Snippet", tags: [], runOnTap: false, sortIndex: 0, updatedAt: new Date().toISOString() };
    const id = randomUUID();
    core.store.snippets.put({ id, ...defaults, ...fields });
    return id;
  }

  /** Answers every prompt of the kinds named, as `answers[kind](question)` says. Returns the prompts seen. */
  function answerPrompts(answers) {
    const seen = [];
    core.prompts.state.subscribe(({ waiting }) => {
      for (const prompt of waiting.filter((other) => !seen.includes(other))) {
        // On a busy machine, any banner may look as if the server were waiting.
        if (prompt.kind === "approval" && !answers.approval) continue;
        seen.push(prompt);
        if (prompt.kind in answers) prompt.answer(answers[prompt.kind](prompt.question));
      }
    });
    return seen;
  }

  return { ...core, services, addHost, addSnippet, answerPrompts };
}

/** Resolves with the status of a session or a connection once it is in `state`, and rejects if it ends in another first. */
export function reaches(session, state) {
  return new Promise((resolve, reject) => {
    const check = (status) => {
      if (status.state === state) resolve(status);
      else if (!["closed", "failed"].includes(status.state)) return;
      else reject(new Error(`The session is ${status.state} (${status.failure?.code}), not ${state}`));
      unsubscribe();
    };
    const unsubscribe = session.status.subscribe(check);
    check(session.status.getState());
  });
}
