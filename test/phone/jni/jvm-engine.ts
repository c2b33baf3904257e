import { spawn } from "node:child_process";
import { once } from "node:events";
import { realpath, rename, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";
import { createNativeTransport } from "~/ssh/native/transport";
import { filesUnder, readText } from "../../../scripts/lib/files";
import { ENGINE_DIR, ROOT } from "../../../scripts/lib/paths";
import { findGo, findProgram } from "../../../scripts/lib/programs";
import { run } from "../../../scripts/lib/run";
import { runMobileTool } from "../../../scripts/phone/gomobile";

const HERE = path.join(ROOT, "test/phone/jni");

/** Builds the engine as Android gets it, but for the desktop JVM, in `folder`. It returns a transport that calls it. */
export async function startJvmEngine(folder: string) {
  const jdk = path.join(await realpath(findProgram("A JDK", "javac")), "../..");
  await runMobileTool("gobind", ["-lang=go,java", `-outdir=${folder}`, "."]);
  const [classPath] = await Promise.all([compileClasses(folder, jdk), compileLibrary(folder, jdk)]);

  const args = [`-Djava.library.path=${folder}`, "-cp", classPath, "MainKt"];
  const jvm = spawn(path.join(jdk, "bin/java"), args, { cwd: folder, stdio: ["pipe", "pipe", "inherit"] });
  const closed = once(jvm, "close");

  const replies: ((reply: string) => void)[] = [];
  createInterface({ input: jvm.stdout }).on("line", (line) => {
    replies[parseInt(line, 10)]!(line.slice(line.indexOf(" ") + 1));
  });
  const call = (request: string) =>
    new Promise<string>((resolve, reject) => {
      jvm.stdin.write(`${replies.push(resolve) - 1} ${request}\n`);
      void closed.then(() => reject(new Error("The JVM has ended")));
    });

  return {
    transport: createNativeTransport(call),
    async stop() {
      jvm.stdin.end();
      await closed;
    },
  };
}

/** Compiles gobind's Java and the app's Kotlin, and returns the class path that runs them. */
async function compileClasses(folder: string, jdk: string): Promise<string> {
  const jarList = path.join(folder, "jars");
  const maven = ["--batch-mode", "--quiet", "dependency:build-classpath", `-Dmdep.outputFile=${jarList}`];
  await run(findProgram("Maven", "mvn"), maven, { cwd: HERE });

  const classes = path.join(folder, "classes");
  const classPath = classes + path.delimiter + readText(jarList);
  await run(path.join(jdk, "bin/javac"), [
    "-d",
    classes,
    ...[folder, HERE].flatMap((each) => filesUnder(each, /\.java$/)),
  ]);

  const sources = [path.join(ENGINE_DIR, "../android/src"), HERE].flatMap((each) => filesUnder(each, /\.kt$/));
  const kotlinc = [
    "-cp",
    classPath,
    "org.jetbrains.kotlin.cli.jvm.K2JVMCompiler",
    "-no-stdlib",
    "-no-reflect",
    "-Werror",
  ];
  await run(path.join(jdk, "bin/java"), [...kotlinc, "-cp", classPath, "-d", classes, ...sources]);
  return classPath;
}

/** Compiles gobind's Go and C, unchanged, into the library that its Java loads. */
async function compileLibrary(folder: string, jdk: string): Promise<void> {
  const cwd = path.join(folder, "src/gobind");
  // Go leaves out a file whose name ends in another system's.
  for (const file of filesUnder(cwd, /_android\.(c|go)$/))
    await rename(file, file.replace(/_android(?=\.\w+$)/, "_jvm"));
  // gobind links Android's logger, for which the stand-in header needs only an empty archive.
  await writeFile(path.join(folder, "liblog.a"), "!<arch>\n");
  await writeFile(path.join(cwd, "go.mod"), "module gobind\n");
  await run(findGo(), ["work", "init", ".", ENGINE_DIR], { cwd });

  const includes = [
    path.join(HERE, "stand-ins"),
    path.join(jdk, "include"),
    path.join(jdk, "include", process.platform),
  ];
  // The JDK declares AttachCurrentThread with another pointer type than Android does.
  const flags = ["-D__GOBIND_ANDROID__", "-Wno-incompatible-pointer-types", ...includes.map((each) => `'-I${each}'`)];
  const env = { CGO_ENABLED: "1", CGO_CFLAGS: flags.join(" "), LIBRARY_PATH: folder };
  const library = path.join(folder, process.platform === "darwin" ? "libgojni.dylib" : "libgojni.so");
  await run(findGo(), ["build", "-buildmode=c-shared", "-buildvcs=false", "-o", library, "."], { cwd, env });
}
