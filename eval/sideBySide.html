<!doctype html>
<html lang="zh-Hant">
    <meta charset="utf-8" />
    <title>Scripts side by side</title>
    <style>
        body {
            font: 16px/1.7 sans-serif;
            margin: 2em;
        }
        article {
            display: grid;
            grid-auto-columns: minmax(20em, 1fr);
            grid-auto-flow: column;
            gap: 3em;
            overflow-x: auto;
        }
        p {
            white-space: pre-wrap;
        }
    </style>
    {{#episodes}}
    <h1>{{id}} {{title}}</h1>
    <p>{{background.experience}}</p>
    <dl>
        {{#answers}}
        <dt>{{question}}</dt>
        <dd>{{answer}}</dd>
        {{/answers}} {{#judgments}} {{#score}}
        <dt>
            <b>{{comparison}} ({{ourLetter}}) {{#won}}won{{/won}}{{^won}}lost{{/won}}</b>
            with the {{role}}: {{ours}} to {{theirs}}, invented {{invented.ours}} to
            {{invented.theirs}}
        </dt>
        <dd>{{why}}</dd>
        {{/score}} {{/judgments}}
    </dl>
    <article>
        {{#arms}}
        <section>
            <h2>{{name}} {{check.score}} {{error}} {{#waiting}}(waiting){{/waiting}}</h2>
            {{#sections}}
            <h3>{{heading}}{{fixed}}</h3>
            <p>{{body}}</p>
            {{/sections}} {{#check.passages}}
            <p>
                <mark>{{kind}}</mark> <del>{{quote}}</del> <ins>{{replacement}}</ins> ({{reason}})
            </p>
            {{/check.passages}}
        </section>
        {{/arms}}
    </article>
    {{/episodes}}
</html>
