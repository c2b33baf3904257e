package android.content;

/** gobind's Seq.java names this class in one method, which the app never calls. */
public class Context {}
